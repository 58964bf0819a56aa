import { buildHousehold } from "@bookbag/dev/src/demo/household";
import { buildDeadlineFields, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import { buildEventContent, readTaggedItemId } from "./eventContent";

const household = buildHousehold();
const buildContent = (overrides) => buildEventContent(buildItem({ title: "Sports day", ...overrides }), household);

test.each([
  { overrides: {}, expected: "Amy: Sports day" },
  { overrides: { childIds: ["amy", "leo"] }, expected: "Amy and Leo: Sports day" },
  { overrides: { isDone: true }, expected: "✓ Amy: Sports day" },
  { overrides: { hasOpenProposal: true }, expected: "Amy: Sports day (Please check)" },
])("titles an event $expected", ({ overrides, expected }) => {
  expect(buildContent(overrides)?.title).toBe(expected);
});

test.each([
  { name: "unreviewed", overrides: { isConfirmed: false } },
  { name: "cancelled", overrides: { isCancelled: true } },
  { name: "deleted", overrides: { isDeleted: true } },
  { name: "undated", overrides: { dueAt: null } },
])("an item that is $name has no event", ({ overrides }) => {
  expect(buildContent(overrides)).toBeNull();
});

test.each([
  { name: "a summer event", fields: buildEventFields("2027-07-09"), dates: ["2027-07-09", "2027-07-09"] },
  { name: "a winter event", fields: buildEventFields("2027-01-08"), dates: ["2027-01-08", "2027-01-08"] },
  { name: "a summer deadline", fields: buildDeadlineFields("2027-07-09"), dates: ["2027-07-09", "2027-07-09"] },
  {
    name: "half term",
    fields: buildEventFields("2026-10-23", { lastDay: "2026-10-30" }),
    dates: ["2026-10-23", "2026-10-30"],
  },
])("$name covers its days in the household's zone", ({ fields, dates: [firstDate, lastDate] }) => {
  expect(buildContent(fields)?.schedule).toEqual({ isAllDay: true, firstDate, lastDate });
});

test("a timed event with no end lasts an hour", () => {
  expect(buildContent(buildEventFields("2027-07-09", { startTime: "09:15" }))?.schedule).toMatchObject({
    startAt: "2027-07-09T08:15:00.000Z",
    endAt: "2027-07-09T09:15:00.000Z",
  });
});

test("the tag is read back although the item's notes quote another one", () => {
  const otherNotes = buildContent({ id: "other" })?.notes;
  const notes = buildContent({ id: "sports-day", notes: otherNotes })?.notes ?? "";

  expect(readTaggedItemId(notes, household.id)).toBe("sports-day");
});
