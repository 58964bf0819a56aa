import { buildDeadlineFields, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import { buildAgenda } from "./buildAgenda";

const buildSections = (items, holidays = []) =>
  buildAgenda({ items, holidays, today: "2026-11-02", timeZone: "Europe/London" });

test.each([
  ["an open deadline that has passed", buildDeadlineFields("2026-10-30"), ["overdue"]],
  ["a done deadline that has passed", { ...buildDeadlineFields("2026-10-30"), isDone: true }, []],
  ["an event that has passed", buildEventFields("2026-11-01"), []],
  ["a to-do with no date", { dueAt: null }, ["undated"]],
  ["a done to-do with no date", { dueAt: null, isDone: true }, ["undated"]],
  ["an event on the last day of week 8", buildEventFields("2026-12-27"), ["2026-12-27"]],
  ["an event after week 8", buildEventFields("2026-12-28"), ["later"]],
  ["a cancelled event", { ...buildEventFields("2026-11-04"), isCancelled: true }, ["2026-11-04"]],
  [
    "a running event",
    buildEventFields("2026-10-31", { lastDay: "2026-11-04" }),
    ["2026-11-02", "2026-11-03", "2026-11-04"],
  ],
  [
    "a running event of several weeks",
    buildEventFields("2026-10-20", { lastDay: "2026-11-20" }),
    ["2026-11-02", "2026-11-20"],
  ],
])("the sections of %s", (_description, overrides, expected) => {
  expect(buildSections([buildItem(overrides)]).map(({ key }) => key)).toEqual(expected);
});

test("a day lists all-day items first, then by time", () => {
  const items = [
    buildItem({ id: "afternoon", ...buildEventFields("2026-11-03", { startTime: "14:00" }) }),
    buildItem({ id: "morning", ...buildEventFields("2026-11-03", { startTime: "09:00" }) }),
    buildItem({ id: "all-day", ...buildDeadlineFields("2026-11-03") }),
  ];

  expect(buildSections(items)[0].items.map(({ id }) => id)).toEqual(["all-day", "morning", "afternoon"]);
});

test("a bank holiday labels its day even when nothing is on", () => {
  const holidays = [
    { date: "2026-12-25", name: "Christmas Day" },
    { date: "2027-03-26", name: "Good Friday" },
  ];

  expect(buildSections([], holidays)).toMatchObject([{ day: "2026-12-25", holidayName: "Christmas Day", items: [] }]);
});
