import { File } from "expo-file-system";
import { addEventListener, getLinkingURL } from "expo-linking";
import { setItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";

import { unavailableBilling } from "./billing";
import { nativeLinks } from "./links";
import { nativeSecureStorage } from "./secureStorage";
import { nativeSharing } from "./sharing";

jest.mock("expo-linking", () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  setItemAsync: jest.fn(),
}));

test("links reports the launch URL and then each later one", () => {
  const listener = jest.fn();
  getLinkingURL.mockReturnValue("bookbag://first");

  nativeLinks.subscribe(listener);
  addEventListener.mock.lastCall[1]({ url: "bookbag://second" });

  expect(listener.mock.calls).toEqual([["bookbag://first"], ["bookbag://second"]]);
});

test("a credential is readable while the phone is locked, and stays out of backups", async () => {
  await nativeSecureStorage.setItem("key", "value");

  expect(setItemAsync).toHaveBeenCalledWith("key", "value", { keychainAccessible: "after-first-unlock" });
});

test("a shared file holds the latest content", async () => {
  await nativeSharing.shareFile({ name: "plan.ics", mimeType: "text/calendar", content: "first export" });
  await nativeSharing.shareFile({ name: "plan.ics", mimeType: "text/calendar", content: "second" });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("second");
});

test("the production store has nothing to offer", async () => {
  expect((await unavailableBilling.getStatus()).offers).toEqual([]);
});
