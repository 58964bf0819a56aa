import { readConfig } from "@bookbag/mobile/src/config";
import type { Services } from "@bookbag/mobile/src/services";
import { nativeImages } from "@bookbag/mobile/src/services/native/images";
import type { StorageService } from "@bookbag/mobile/src/services/storage";
import { palettes } from "@bookbag/ui/src/theme/tokens";

import { createFakeServices, type FakeServices } from ".";
import { createFakeFiles } from "./files";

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

/** On a phone a multiline field grows with its text, and a switch keeps its `thumbColor` while it is on. */
const PHONE_CONTROL_CSS = `
  textarea { field-sizing: content }
  div:has(+ input[role="switch"]) { background-color: ${palettes.light.surface} !important }`;

/** The browser preview: every capability is a fake. `?api=URL` replaces the configured API address. */
export function createDevServices(): Services {
  const services = createFakeServices({
    apiUrl: new URLSearchParams(location.search).get("api") ?? readConfig().apiUrl,
    openWebSocket: (url) => new WebSocket(url),
    clock: { now: () => new Date() },
  });
  services.files = createFakeFiles(sessionStorage);
  // expo-image-manipulator also runs in a browser, so crop and rotation are real and the upload is a JPEG.
  const { normalize, rotateClockwise, crop } = nativeImages;
  Object.assign(services.images, { normalize, rotateClockwise, crop });
  document.head.insertAdjacentHTML("beforeend", `<style>${PHONE_CONTROL_CSS}</style>`);
  services.network.setOnline(navigator.onLine);
  addEventListener("online", () => services.network.setOnline(true));
  addEventListener("offline", () => services.network.setOnline(false));
  globalThis.fakeServices = services;
  globalThis.configureFakeServices?.(services);
  return { ...services, storage: browserStorage, secureStorage: browserStorage };
}
