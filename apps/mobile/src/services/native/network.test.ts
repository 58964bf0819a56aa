import NetInfo from "@react-native-community/netinfo";

import { createNetworkService } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])("isConnected %s is reported as online: %s", (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
