import "react-native-get-random-values";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { hide } from "expo-splash-screen";
import { Linking, Platform } from "react-native";

import type { Services } from "..";
import { readConfig } from "../../config";
import { appleProvider } from "./apple";
import { unavailableBilling } from "./billing";
import { createCrashlyticsReporting, disabledCrashReporting } from "./crashReporting";
import { DatePicker } from "./DatePicker";
import { createGoogleProvider } from "./google";
import { nativeHaptics } from "./haptics";
import { nativeLinks } from "./links";
import { createNetworkService } from "./network";
import { nativeSecureStorage } from "./secureStorage";
import { nativeSharing } from "./sharing";

export function createNativeServices(): Services {
  const config = readConfig();
  return {
    apiUrl: config.apiUrl,
    openWebSocket: (url) => new WebSocket(url),
    appVersion: config.appVersion,
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: hide,
    billing: unavailableBilling,
    clock: { now: () => new Date() },
    crashReporting: config.isCrashReportingEnabled ? createCrashlyticsReporting() : disabledCrashReporting,
    DatePicker,
    haptics: nativeHaptics,
    identityProviders: {
      apple: Platform.OS === "ios" ? appleProvider : null,
      google: config.googleClientIds ? createGoogleProvider(config.googleClientIds) : null,
    },
    links: nativeLinks,
    network: createNetworkService(),
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    storage: AsyncStorage,
  };
}
