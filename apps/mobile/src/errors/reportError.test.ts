import { ApiError } from "@bookbag/api";
import fc from "fast-check";

import { reportError } from "./reportError";

const PERSONAL_TEXT = "Amy Taylor sam@example.com Year 3 trip, £5 by 7 Nov";
const FRAME = "    at renderRow (address at index.android.bundle:1:2345)";

function getReport(thrown) {
  const recordError = jest.fn();
  reportError({ recordError }, thrown);
  return recordError.mock.calls[0][0];
}

const serializeError = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

function createHermesError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${FRAME}` });
}

test.each([
  ["the message", createHermesError(PERSONAL_TEXT)],
  [
    "a line of the message that resembles a frame",
    createHermesError("Bad letter\n  at Amy Taylor (sam@example.com:3:15)"),
  ],
  ["the cause", new Error("Failed", { cause: new Error(PERSONAL_TEXT) })],
  ["a property", Object.assign(new Error("Failed"), { config: { data: PERSONAL_TEXT } })],
  ["a thrown string", PERSONAL_TEXT],
  ["a thrown object", { message: PERSONAL_TEXT }],
])("no name, address or letter text in %s reaches a report", (_, thrown) => {
  expect(serializeError(getReport(thrown))).not.toMatch(/Amy|Taylor|sam@|trip/);
});

test("a report holds the type and the frames, whatever the message", () => {
  fc.assert(
    fc.property(fc.string(), (message) => {
      expect(getReport(createHermesError(message)).stack).toBe(`TypeError\n${FRAME}`);
    }),
  );
});

test("an API failure keeps its code", () => {
  expect(getReport(new ApiError(400, "invalid_transaction")).message).toContain("invalid_transaction");
});
