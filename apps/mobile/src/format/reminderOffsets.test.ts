import { formatReminderOffsets } from "./reminderOffsets";

test.each([
  [[], "Off"],
  [[0], "On the day"],
  [[1, 2], "2 days and 1 day before"],
  [[0, 7, 1, 3], "7 days, 3 days and 1 day before and on the day"],
])("%j reads %j", (offsetDays, expected) => {
  expect(formatReminderOffsets(offsetDays)).toBe(expected);
});
