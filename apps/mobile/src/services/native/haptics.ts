import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

import type { HapticsService } from "../haptics";

export const nativeHaptics: HapticsService = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playSelection: () => void selectionAsync(),
};
