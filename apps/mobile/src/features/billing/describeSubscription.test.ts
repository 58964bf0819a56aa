import { buildHousehold } from "@bookbag/dev/src/demo/household";

import { describeSubscription } from "./describeSubscription";

test.each([
  ["2026-06-28T09:00:00Z", "Ended 3 days ago"],
  ["2026-07-01T22:30:00Z", "Ends today"],
  ["2026-07-01T23:30:00Z", "1 day left"],
  ["2026-07-08T09:00:00Z", "7 days left"],
])("on 1 July in London, a trial that ends at %s says %j", (trialEndsAt, expected) => {
  expect(describeSubscription(buildHousehold({ trialEndsAt }), "2026-07-01").detail).toBe(expected);
});

test("a lapsed subscription is not called a trial", () => {
  const household = buildHousehold({ subscriptionState: "expired", subscriptionEndsAt: "2026-06-01T09:00:00Z" });

  expect(describeSubscription(household, "2026-07-01").title).toBe("Your subscription has ended");
});
