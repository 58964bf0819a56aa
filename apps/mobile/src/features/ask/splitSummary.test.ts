import { splitSummary } from "./splitSummary";

test.each([
  { summary: "Museum trip, Friday 13 November. The letter says:", lead: "Museum trip, Friday 13 November." },
  { summary: "Pay £12.50 to Mrs. Okafor. It is due on Friday.", lead: "Pay £12.50 to Mrs. Okafor." },
  { summary: "The trip costs £12.50.", lead: "" },
])("the lead of $summary is $lead", ({ summary, lead }) => {
  expect(splitSummary(summary)).toEqual([{ lead, rest: summary.slice(lead.length) }]);
});

test("each line of a list leads with its date", () => {
  expect(splitSummary("Monday 2 November, 9:30am: Assembly (Amy).\nThat's £5 in all.")).toEqual([
    { lead: "Monday 2 November, 9:30am:", rest: " Assembly (Amy)." },
    { lead: "", rest: "That's £5 in all." },
  ]);
});
