import { readConfig } from "@bookbag/mobile/src/config";
import type { Services } from "@bookbag/mobile/src/services";
import { nativeImages } from "@bookbag/mobile/src/services/native/images";
import type { StorageService } from "@bookbag/mobile/src/services/storage";
import { palettes, typography } from "@bookbag/ui/src/theme/tokens";
import { Dimensions } from "react-native";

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

/** On a phone the window never scrolls, a multiline field grows, and a switch keeps its `thumbColor` while it is on. */
const PHONE_CONTROL_CSS = `
  #root { overflow: clip; min-height: 0 }
  textarea { field-sizing: content }
  div:has(+ input[role="switch"]) { background-color: ${palettes.light.surface} !important }`;

function addStylesheet(css: string): void {
  document.head.insertAdjacentHTML("beforeend", `<style>${css}</style>`);
}

/** A browser ignores the system's text size. This scales each variant up to its `maxScale`, as a phone does. */
function emulateFontScale(fontScale: number): void {
  const rules = Object.entries(typography).map(([variant, { size, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale);
    return `.type-${variant} { font-size: ${size * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
  });
  addStylesheet(rules.join("\n"));
  const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);
}

/**
 * The browser preview: every capability is a fake.
 * `?api=URL` replaces the configured API address, and `?fontScale=2` sets the text size.
 */
export function createDevServices(): Services {
  const params = new URLSearchParams(location.search);
  if (params.has("fontScale")) emulateFontScale(Number(params.get("fontScale")));
  const services = createFakeServices({
    apiUrl: params.get("api") ?? readConfig().apiUrl,
    openWebSocket: (url) => new WebSocket(url),
    clock: { now: () => new Date() },
  });
  services.files = createFakeFiles(sessionStorage);
  // expo-image-manipulator also runs in a browser, so crop and rotation are real and the upload is a JPEG.
  const { normalize, rotateClockwise, crop } = nativeImages;
  Object.assign(services.images, { normalize, rotateClockwise, crop });
  addStylesheet(PHONE_CONTROL_CSS);
  services.network.setOnline(navigator.onLine);
  addEventListener("online", () => services.network.setOnline(true));
  addEventListener("offline", () => services.network.setOnline(false));
  globalThis.fakeServices = services;
  globalThis.configureFakeServices?.(services);
  return { ...services, storage: browserStorage, secureStorage: browserStorage };
}
