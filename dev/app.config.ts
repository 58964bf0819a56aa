import "tsx/cjs";

import createAppConfig from "@bookbag/mobile/app.config";
import type { ExpoConfig } from "expo/config";

export default function createConfig(): ExpoConfig {
  return { ...createAppConfig(), platforms: ["ios", "android", "web"], web: { output: "single" } };
}
