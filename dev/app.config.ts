// Lets this file import other TypeScript files.
import "tsx/cjs";

import { createAppConfig } from "@bookbag/mobile/config/createAppConfig";
import type { ExpoConfig } from "expo/config";

/** The development build and the browser preview. */
export default function createDevConfig(): ExpoConfig {
  const config = createAppConfig({
    apiUrl: process.env.BOOKBAG_API_URL ?? "http://localhost:8080",
    name: "Bookbag Dev",
    bundleId: "app.bookbag.dev",
    assetDirectory: "../apps/mobile/assets",
  });
  return { ...config, platforms: ["ios", "android", "web"], web: { output: "single" } };
}
