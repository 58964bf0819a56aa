import type { ExpoConfig } from "expo/config";

function describeDataType(type: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  };
}

const LINKED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "UserID",
  "DeviceID",
  "EmailsOrTextMessages",
  "PhotosorVideos",
  "OtherUserContent",
  "PurchaseHistory",
];

/** The reasons in the dependencies' manifests, which Apple may not read from static frameworks, and 1C8F.1 for the app group. */
const API_REASONS = {
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  SystemBootTime: ["35F9.1"],
};

export const privacyManifests: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...LINKED_DATA_TYPES.map((type) => describeDataType(type, true)),
    describeDataType("CrashData", false),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
