import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createTaskQueue } from "../../createTaskQueue";
import type { LocalNotification, LocalNotificationService } from "../localNotifications";
import type { PushService, ReminderTarget } from "../push";
import { toPermissionState } from "./permission";

/** Equals `defaultChannel` in app.config.ts, so that pushed and local reminders share one channel. */
const CHANNEL_ID = "reminders";

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function readTarget({ request }: Notifications.Notification): ReminderTarget | null {
  // On iOS, `content.data` of a push holds only Expo's own `body` key. Other keys are in the payload.
  const { trigger, content } = request;
  const payload = trigger && "payload" in trigger ? trigger.payload : undefined;
  const { itemId, date } = { ...payload, ...content.data };
  if (typeof date !== "string") return null;
  return typeof itemId === "string" ? { itemId, date } : { date };
}

export const nativePush: PushService = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until the app has a channel.
    await createChannel();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const target = readTarget(notification);
      if (target) listener(target);
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would open the same reminder again.
      Notifications.clearLastNotificationResponse();
      const target = readTarget(response.notification);
      if (target) listener(target);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function replaceScheduled(notifications: LocalNotification[]): Promise<void> {
  // Scheduling an identifier again replaces it. Cancelling only the rest means that the
  // reminders survive if the system suspends the app part-way through.
  const identifiers = new Set(notifications.map(({ fireAt }) => fireAt));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!identifiers.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await createChannel();
  for (const { fireAt, title, body, target } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: fireAt,
      content: { title, body, sound: "default", data: { ...target } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(fireAt),
        channelId: CHANNEL_ID,
      },
    });
  }
}

// A sync, the background task and a sign-out may overlap, and the last of them must win.
const runInOrder = createTaskQueue();

export const nativeLocalNotifications: LocalNotificationService = {
  replaceScheduled: (notifications) => runInOrder(() => replaceScheduled(notifications)),
  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
};
