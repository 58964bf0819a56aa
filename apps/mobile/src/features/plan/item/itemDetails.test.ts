import { buildHousehold, buildSchool } from "@bookbag/dev/src/demo/household";
import { buildDeadlineFields, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import { getRowDetails, getSchoolLabel } from "./itemDetails";

const TODAY = "2026-11-02";

test.each([
  ["a deadline", buildDeadlineFields("2026-11-06"), "4 days left"],
  ["a deadline today", buildDeadlineFields(TODAY), "Due today"],
  ["an overdue deadline", buildDeadlineFields("2026-11-01"), "1 day late"],
  ["an amount that the title lacks", { amountPence: 250 }, "£2.50"],
  ["an amount that differs from the title’s", { title: "Pay £12", amountPence: 100 }, "£1"],
  ["another member's tick", { isDone: true, doneBy: "priya" }, "Done by Priya"],
  ["a former member's tick", { isDone: true, doneBy: null }, "Done"],
  ["an assignment", { assigneeId: "priya" }, "Priya is doing it"],
  ["a cancellation", { isCancelled: true }, "Cancelled"],
  ["an unreviewed item", { isConfirmed: false }, "Please check"],
  ["an open proposal", { hasOpenProposal: true }, "Please check"],
  ["a proposed cancellation", { proposal: { kind: "cancel", targetItemId: "disco" } }, "Called off, please check"],
  [
    "an overnight event's last day",
    buildEventFields("2026-11-01", { lastDay: TODAY, startTime: "18:00", endTime: "08:00" }),
    "Ends at 8am",
  ],
  ["a running event", buildEventFields("2026-11-01", { lastDay: "2026-11-04" }), "Until Wed 4 Nov"],
])("the row of %s says so", (_description, overrides, expected) => {
  const details = getRowDetails(buildItem(overrides), buildHousehold(), TODAY, TODAY);

  expect(details.map(({ text }) => text)).toEqual(["Oakfield", expected]);
});

test("two schools that would shorten to the same label keep their names", () => {
  const schools = [
    buildSchool({ id: "infants", name: "Oakfield Infant School" }),
    buildSchool({ name: "Oakfield Junior School" }),
  ];

  expect(getSchoolLabel("infants", buildHousehold({ schools }))).toBe("Oakfield Infant School");
});
