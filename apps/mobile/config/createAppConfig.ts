/** The native configuration that the release and the development build share. Settings: docs/release.md. */
import { palettes } from "@bookbag/ui/src/theme/tokens";
import type { ExpoConfig } from "expo/config";

import type { ExtraConfig } from "../src/config";
import { withAsyncStorageSize, withFirebaseCocoaPods, withFirebaseStartup } from "./plugins";
import { privacyManifests } from "./privacyManifests";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

export interface AppVariant {
  apiUrl: string;
  name: string;
  bundleId: string;
  /** Relative to the Expo project. */
  assetDirectory: string;
}

/** Returns both variables, or undefined when neither is set. */
function readVariablePair(firstName: string, secondName: string): [string, string] | undefined {
  const { [firstName]: first, [secondName]: second } = process.env;
  if (first && second) return [first, second];
  if (first || second) throw new Error(`Set both ${firstName} and ${secondName}, or neither`);
  return undefined;
}

function createDevicePlugins({ bundleId, assetDirectory }: AppVariant): Plugins {
  const sharedFileTypes = ["image/*", "application/pdf"];
  return [
    "expo-apple-authentication",
    "expo-background-task",
    ["expo-build-properties", { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } }],
    [
      "expo-calendar",
      {
        calendarPermission: "Bookbag adds school dates to the calendar you choose, and keeps them up to date.",
        remindersPermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Bookbag uses the camera so that you can snap a school letter.",
        photosPermission: "Bookbag reads only the photos of school letters that you choose.",
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: `${assetDirectory}/notification-icon.png`, color: palettes.light.primary, defaultChannel: "reminders" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: `group.${bundleId}`,
          activationRule: { supportsText: true, supportsImageWithMaxCount: 10, supportsFileWithMaxCount: 10 },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ["text/plain", ...sharedFileTypes],
          multipleShareMimeTypes: sharedFileTypes,
        },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: `${assetDirectory}/splash-light.png`,
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: palettes.dark.background },
      },
    ],
  ];
}

export function createAppConfig(variant: AppVariant): ExpoConfig {
  const { apiUrl, name, bundleId, assetDirectory } = variant;
  const [androidFirebaseFile, iosFirebaseFile] =
    readVariablePair("GOOGLE_SERVICES_JSON", "GOOGLE_SERVICE_INFO_PLIST") ?? [];
  const [webClientId, iosClientId] = readVariablePair("GOOGLE_WEB_CLIENT_ID", "GOOGLE_IOS_CLIENT_ID") ?? [];
  const extra: ExtraConfig = {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    isCrashReportingEnabled: Boolean(iosFirebaseFile),
    googleClientIds: webClientId && iosClientId ? { webClientId, iosClientId } : undefined,
  };

  const plugins = createDevicePlugins(variant);
  // Prebuild fails when these plugins have no service files.
  if (iosFirebaseFile) plugins.push("@react-native-firebase/app", "@react-native-firebase/crashlytics");
  if (iosClientId) {
    plugins.push([
      "@react-native-google-signin/google-signin",
      { iosUrlScheme: iosClientId.split(".").reverse().join(".") },
    ]);
  }

  const config: ExpoConfig = {
    name,
    slug: "bookbag",
    version: "1.0.0",
    scheme: "bookbag",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: bundleId,
      usesAppleSignIn: true,
      googleServicesFile: iosFirebaseFile,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: "en-GB",
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: apiUrl.startsWith("http:") },
      },
      privacyManifests,
    },
    android: {
      package: bundleId,
      googleServicesFile: androidFirebaseFile,
      // The cache holds children's names and letters, and the server has all of it.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: palettes.light.primary,
      },
      blockedPermissions: ["android.permission.READ_EXTERNAL_STORAGE", "android.permission.SYSTEM_ALERT_WINDOW"],
    },
    plugins,
    extra: { ...extra, eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
  return withAsyncStorageSize(withFirebaseCocoaPods(iosFirebaseFile ? withFirebaseStartup(config) : config));
}
