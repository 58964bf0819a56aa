import {
  addLocalDays,
  countDaysBetween,
  formatDateFrom,
  formatTime,
  getRelativeDayName,
  toInstant,
  toLocalDate,
  toLocalTime,
} from "./dates";

test("an instant falls on the household's day, not the UTC day", () => {
  expect(toLocalDate("2026-06-30T23:30:00Z", "Europe/London")).toBe("2026-07-01");
});

test.each([
  ["2026-01-15", "2026-01-15T09:00:00.000Z"],
  ["2026-07-15", "2026-07-15T08:00:00.000Z"],
])("9am in London on %s is %s", (date, expected) => {
  expect(toInstant(date, "09:00", "Europe/London")).toBe(expected);
});

test("midnight is 00:00 of the new day", () => {
  expect(toLocalDate("2026-06-30T23:00:00Z", "Europe/London")).toBe("2026-07-01");
  expect(toLocalTime("2026-06-30T23:00:00Z", "Europe/London")).toBe("00:00");
});

test.each([
  ["2026-03-29", "00:00", "Europe/London", "2026-03-29T00:00:00.000Z"],
  ["2026-03-29", "01:30", "Europe/London", "2026-03-29T01:30:00.000Z"],
  ["2026-03-29", "09:00", "Europe/London", "2026-03-29T08:00:00.000Z"],
  ["2026-10-25", "01:30", "Europe/London", "2026-10-25T00:30:00.000Z"],
  ["2026-10-25", "23:59", "Europe/London", "2026-10-25T23:59:00.000Z"],
  ["2026-10-04", "09:00", "Australia/Sydney", "2026-10-03T22:00:00.000Z"],
  ["2026-11-01", "09:00", "America/New_York", "2026-11-01T14:00:00.000Z"],
])("on the day that the clocks change, %s %s in %s is %s", (date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(expected);
});

test("days are counted across a clock change", () => {
  expect(addLocalDays("2026-10-24", 2)).toBe("2026-10-26");
  expect(countDaysBetween("2026-03-28", "2026-03-30")).toBe(2);
});

test("a distant date carries its year", () => {
  expect(formatDateFrom("2027-01-08", "2026-11-02", "short")).toBe("Fri 8 Jan");
  expect(formatDateFrom("2027-09-06", "2026-11-02", "short")).toBe("Mon 6 Sep 2027");
});

test.each([
  ["2026-10-31", undefined],
  ["2026-11-01", "Yesterday"],
  ["2026-11-03", "Tomorrow"],
  ["2026-11-04", undefined],
])("on 2 November, %s is named %s", (date, expected) => {
  expect(getRelativeDayName(date, "2026-11-02")).toBe(expected);
});

test.each([
  ["16:30", "4:30pm"],
  ["19:00", "7pm"],
  ["00:05", "12:05am"],
])("%s reads %s", (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});
