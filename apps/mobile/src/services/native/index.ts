import "react-native-get-random-values";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { hide } from "expo-splash-screen";
import { Linking, Platform } from "react-native";

import type { Services } from "..";
import { readConfig } from "../../config";
import { appleProvider } from "./apple";
import { nativeBackgroundRefresh } from "./backgroundRefresh";
import { unavailableBilling } from "./billing";
import { nativeCalendar } from "./calendar";
import { createCrashlyticsReporting, disabledCrashReporting } from "./crashReporting";
import { DatePicker } from "./DatePicker";
import { nativeFiles } from "./files";
import { createGoogleProvider } from "./google";
import { nativeHaptics } from "./haptics";
import { nativeImages } from "./images";
import { nativeIncomingShares } from "./incomingShares";
import { nativeLinks } from "./links";
import { createNetworkService } from "./network";
import { nativeLocalNotifications, nativePush } from "./notifications";
import { nativeSecureStorage } from "./secureStorage";
import { nativeSharing } from "./sharing";
import { nativeTextRecognition } from "./textRecognition";

export function createNativeServices(): Services {
  const config = readConfig();
  return {
    apiUrl: config.apiUrl,
    openWebSocket: (url) => new WebSocket(url),
    appVersion: config.appVersion,
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: hide,
    backgroundRefresh: nativeBackgroundRefresh,
    billing: unavailableBilling,
    calendar: nativeCalendar,
    clock: { now: () => new Date() },
    crashReporting: config.isCrashReportingEnabled ? createCrashlyticsReporting() : disabledCrashReporting,
    DatePicker,
    haptics: nativeHaptics,
    identityProviders: {
      apple: Platform.OS === "ios" ? appleProvider : null,
      google: config.googleClientIds ? createGoogleProvider(config.googleClientIds) : null,
    },
    files: nativeFiles,
    images: nativeImages,
    incomingShares: nativeIncomingShares,
    links: nativeLinks,
    localNotifications: nativeLocalNotifications,
    network: createNetworkService(),
    push: nativePush,
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    storage: AsyncStorage,
    textRecognition: nativeTextRecognition,
  };
}
