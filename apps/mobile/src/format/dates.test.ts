import {
  addLocalDays,
  countDaysBetween,
  formatDateFrom,
  formatTime,
  getRelativeDayName,
  toInstant,
  toLocalDate,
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
