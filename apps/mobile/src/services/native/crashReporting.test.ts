import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import { createCrashlyticsReporting } from "./crashReporting";

jest.mock("@react-native-firebase/crashlytics", () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const crashlytics = {};
const crashlyticsHandler = jest.fn();
const originalHandler = ErrorUtils.getGlobalHandler();

beforeEach(() => {
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return crashlytics;
  });
});
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test("an uncaught error reaches Crashlytics's own handler without its message", () => {
  createCrashlyticsReporting();

  ErrorUtils.getGlobalHandler()(new TypeError("Amy's letter"), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(expect.objectContaining({ message: "TypeError" }), true);
});

test("a handled error is recorded as non-fatal", () => {
  const error = new Error("TypeError");

  createCrashlyticsReporting().recordError(error);

  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});
