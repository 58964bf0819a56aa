import "react-native-get-random-values";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { hide } from "expo-splash-screen";
import { Linking } from "react-native";

import type { Services } from "..";
import { readConfig } from "../../config";
import { unavailableBilling } from "./billing";
import { nativeLinks } from "./links";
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
    identityProviders: { apple: null, google: null },
    links: nativeLinks,
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    storage: AsyncStorage,
  };
}
