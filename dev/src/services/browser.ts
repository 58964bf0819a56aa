import { readConfig } from "@bookbag/mobile/src/config";
import type { Services } from "@bookbag/mobile/src/services";
import type { StorageService } from "@bookbag/mobile/src/services/storage";

import { createFakeServices, type FakeServices } from ".";

declare global {
  /** Lets a browser test or the console drive the fakes. */
  var fakeServices: FakeServices;
  /** A browser test defines it to change the fakes before the app starts. */
  var configureFakeServices: ((services: FakeServices) => void) | undefined;
}

const browserStorage: StorageService = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

/** The browser preview: every capability is a fake. `?api=URL` replaces the configured API address. */
export function createDevServices(): Services {
  const services = createFakeServices({
    apiUrl: new URLSearchParams(location.search).get("api") ?? readConfig().apiUrl,
    openWebSocket: (url) => new WebSocket(url),
    clock: { now: () => new Date() },
  });
  services.storage = browserStorage;
  services.secureStorage = browserStorage;
  addEventListener("online", () => services.network.setOnline(true));
  addEventListener("offline", () => services.network.setOnline(false));
  globalThis.fakeServices = services;
  globalThis.configureFakeServices?.(services);
  return services;
}
