import { buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import { itemFormSchema, toChanges, toFormValues, toSiblingChanges } from "./itemForm";

const LONDON = "Europe/London";
const initial = toFormValues(
  buildItem({ ...buildEventFields("2026-10-20", { startTime: "14:00" }), amountPence: 500 }),
  LONDON,
);

test.each([
  [{ title: "  " }, "title"],
  [{ childIds: [] }, "childIds"],
  [{ amount: "a fiver" }, "amount"],
  [{ firstDay: null }, "firstDay"],
  [{ lastDay: "2026-10-19" }, "lastDay"],
  [{ endTime: "13:00" }, "endTime"],
])("%j is an error on %s", (overrides, expected) => {
  const { error } = itemFormSchema.safeParse({ ...initial, ...overrides });

  expect(error.issues.map(({ path }) => path)).toEqual([[expected]]);
});

test("a to-do needs no date", () => {
  expect(itemFormSchema.safeParse({ ...initial, type: "todo", firstDay: null }).success).toBe(true);
});

test("only the changed fields are sent", () => {
  expect(toChanges(initial, { ...initial, title: "Swimming", amount: "£5" }, LONDON)).toEqual({ title: "Swimming" });
});

test("an event that becomes a deadline is due when it started", () => {
  expect(toChanges(initial, { ...initial, type: "deadline" }, LONDON)).toEqual({
    type: "deadline",
    startAt: null,
    endAt: null,
    allDay: false,
    dueAt: "2026-10-20T13:00:00.000Z",
  });
});

test("another item of the series moves by the same number of days and keeps local time after a clock change", () => {
  const sibling = buildItem(buildEventFields("2026-11-03", { startTime: "14:00" }));
  const values = { ...initial, firstDay: "2026-10-21", startTime: "10:00" };

  expect(toSiblingChanges(sibling, initial, values, LONDON).startAt).toBe("2026-11-04T10:00:00.000Z");
});
