import type { ExpoConfig } from "expo/config";

export default function createConfig(): ExpoConfig {
  return {
    name: "Bookbag",
    slug: "bookbag",
    version: "1.0.0",
    userInterfaceStyle: "automatic",
    extra: { apiUrl: process.env.BOOKBAG_API_URL ?? "http://localhost:8080", isCrashReportingEnabled: false },
  };
}
