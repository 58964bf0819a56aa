// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { createAppConfig } from "./config/createAppConfig";

/** The release. The development build is the project in dev/. */
export default function createReleaseConfig(): ExpoConfig {
  const apiUrl = process.env.BOOKBAG_API_URL;
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`BOOKBAG_API_URL must be the server's https:// address, but is ${JSON.stringify(apiUrl)}`);
  }
  return createAppConfig({ apiUrl, name: "Bookbag", bundleId: "app.bookbag", assetDirectory: "./assets" });
}
