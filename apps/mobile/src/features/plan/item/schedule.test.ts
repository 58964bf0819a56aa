import { buildItem } from "@bookbag/dev/src/demo/plan";

import { formatSchedule, getSchedule, toItemTimes } from "./schedule";

const LONDON = "Europe/London";
const buildSchedule = (firstDay, rest = {}) => ({
  firstDay,
  lastDay: firstDay,
  startTime: null,
  endTime: null,
  ...rest,
});

test("an all-day event runs from local midnight to the midnight after its last day, across a clock change", () => {
  expect(toItemTimes("event", buildSchedule("2026-10-24", { lastDay: "2026-10-26" }), LONDON)).toEqual({
    startAt: "2026-10-23T23:00:00.000Z",
    endAt: "2026-10-27T00:00:00.000Z",
    allDay: true,
  });
});

test("a deadline with no time is due at 23:59 local", () => {
  expect(toItemTimes("deadline", buildSchedule("2026-07-03"), LONDON).dueAt).toBe("2026-07-03T22:59:00.000Z");
});

test.each([
  ["event", buildSchedule("2026-07-03")],
  ["event", buildSchedule("2026-07-03", { lastDay: "2026-07-05", startTime: "08:30", endTime: "16:00" })],
  ["event", buildSchedule("2026-07-03", { lastDay: "2026-07-05", startTime: "08:30" })],
  ["deadline", buildSchedule("2026-07-03", { startTime: "12:00" })],
  ["todo", null],
])("the schedule of a %s reads back unchanged: %j", (type, schedule) => {
  const item = buildItem({ type, ...toItemTimes(type, schedule, "America/New_York") });

  expect(getSchedule(item, "America/New_York")).toEqual(schedule);
});

test.each([
  [buildSchedule("2026-11-06"), "Friday 6 November"],
  [buildSchedule("2026-11-06", { startTime: "16:30", endTime: "19:00" }), "Fri 6 Nov, 4:30pm to 7pm"],
  [buildSchedule("2026-11-06", { lastDay: "2026-11-09" }), "Fri 6 Nov to Mon 9 Nov"],
  [null, "No date"],
])("%j reads %j", (schedule, expected) => {
  expect(formatSchedule(schedule, "2026-11-02", "long")).toBe(expected);
});
