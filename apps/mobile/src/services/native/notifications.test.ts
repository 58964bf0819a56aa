import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { nativeLocalNotifications, nativePush } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "ios", data: "device-token" })),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = jest.mocked(Notifications);
const target = { itemId: "trip", date: "2026-11-06" };
const reminder = { fireAt: "2026-11-04T18:00:00Z", title: "On Friday", body: "Pay for the trip", target };

beforeEach(() => jest.clearAllMocks());

function getLaunchTargets(request: object) {
  mocks.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } } as never);
  const listener = jest.fn();
  nativePush.onOpen(listener);
  return listener.mock.calls.flat();
}

test("schedules a reminder for its instant, with its target as data", async () => {
  await nativeLocalNotifications.replaceScheduled([reminder]);

  expect(mocks.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: reminder.fireAt,
    content: { title: "On Friday", body: "Pay for the trip", sound: "default", data: target },
    trigger: { type: "date", date: new Date(reminder.fireAt), channelId: "reminders" },
  });
});

test("cancels only the reminders that left the schedule", async () => {
  mocks.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: reminder.fireAt },
    { identifier: "obsolete" },
  ] as never);

  await nativeLocalNotifications.replaceScheduled([reminder]);

  expect(mocks.cancelScheduledNotificationAsync.mock.calls).toEqual([["obsolete"]]);
});

test("creates a channel for the permission prompt on Android alone", async () => {
  await nativePush.requestPermission();

  expect(mocks.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("returns the platform's own push token", async () => {
  expect(await nativePush.getToken()).toBe("device-token");
});

test("reports the local reminder that launched the app", () => {
  expect(getLaunchTargets({ content: { data: target }, trigger: { type: "date" } })).toEqual([target]);
});

test("reads the target of an APNs push from the trigger's payload", () => {
  const request = { content: { data: null }, trigger: { type: "push", payload: { aps: {}, ...target } } };

  expect(getLaunchTargets(request)).toEqual([target]);
});

test("ignores a notification with no target", () => {
  expect(getLaunchTargets({ content: { data: {} }, trigger: null })).toEqual([]);
});

test("clears the launch response, so that it opens once", () => {
  getLaunchTargets({ content: { data: target }, trigger: null });

  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});
