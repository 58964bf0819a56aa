import { splitLead } from "./splitLead";

test.each([
  { summary: "Museum trip, Friday 13 November. The letter says:", lead: "Museum trip, Friday 13 November." },
  { summary: "Pay £12.50 to Mrs. Okafor. It is due on Friday.", lead: "Pay £12.50 to Mrs. Okafor." },
  { summary: "The trip costs £12.50.", lead: "" },
])("the lead of $summary is $lead", ({ summary, lead }) => {
  expect(splitLead(summary)).toEqual({ lead, rest: summary.slice(lead.length) });
});
