import { buildDeadlineFields, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import { countDueItems } from "./useDueCount";

const buildPreparedEventFields = (day) => ({ ...buildEventFields(day), dueAt: buildEventFields(day).startAt });

test.each([
  { name: "an overdue deadline", fields: buildDeadlineFields("2026-10-30"), expected: 1 },
  { name: "a deadline on the window's last day", fields: buildDeadlineFields("2026-11-04"), expected: 1 },
  { name: "a deadline after the window", fields: buildDeadlineFields("2026-11-05"), expected: 0 },
  { name: "a ticked deadline", fields: { isDone: true }, expected: 0 },
  { name: "an undated to-do", fields: { dueAt: null }, expected: 0 },
  { name: "an event that needs preparation", fields: buildPreparedEventFields("2026-11-03"), expected: 1 },
  { name: "such an event once it has passed", fields: buildPreparedEventFields("2026-11-01"), expected: 0 },
  { name: "an event that needs none", fields: buildEventFields("2026-11-03"), expected: 0 },
])("$name counts as $expected", ({ fields, expected }) => {
  expect(countDueItems([buildItem(fields)], "2026-11-02", 2, "Europe/London")).toBe(expected);
});
