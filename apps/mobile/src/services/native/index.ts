import "react-native-get-random-values";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { hide } from "expo-splash-screen";
import { Linking } from "react-native";

import type { Services } from "..";
import { readConfig } from "../../config";
import { unavailableBilling } from "./billing";
import { DatePicker } from "./DatePicker";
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
    crashReporting: { recordError: () => undefined },
    DatePicker,
    haptics: nativeHaptics,
    identityProviders: { apple: null, google: null },
    links: nativeLinks,
    network: createNetworkService(),
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    storage: AsyncStorage,
  };
}
