import type { Household } from "@bookbag/api";
import { requireHousehold } from "@bookbag/dev/src/memory_server/route";

import type { Backend, Scenario } from "../scenario";

const changeHousehold =
  (changes: Partial<Household>) =>
  ({ database }: Backend) =>
    Object.assign(requireHousehold(database), changes);

const expire = changeHousehold({ subscriptionState: "expired", queuedSourceCount: 3 });
const openPaywall: Scenario["act"] = ({ tap }) => tap("Household", "Manage subscription");

export const billingScenarios: Scenario[] = [
  { name: "paywall-expired", hasNarrowVariant: true, arrange: expire, act: ({ waitForText }) => waitForText("Yearly") },
  { name: "paywall-trial", act: openPaywall },
  {
    name: "paywall-active",
    arrange: changeHousehold({
      subscriptionState: "active",
      subscriptionPlan: "monthly",
      subscriptionEndsAt: "2026-12-02T09:00:00Z",
    }),
    act: openPaywall,
  },
  {
    name: "paywall-grace",
    arrange: changeHousehold({ subscriptionState: "grace", subscriptionPlan: "monthly" }),
    act: openPaywall,
  },
  { name: "paywall-as-adult", arrange: changeHousehold({ subscriptionState: "expired", memberId: "priya" }) },
  { name: "paywall-unavailable", arrange: expire, configureServices: ({ billing }) => void (billing.offers = []) },
  {
    name: "paywall-error",
    arrange: expire,
    configureServices: ({ billing }) => void (billing.outcome = "failure"),
    act: ({ tap }) => tap("Subscribe"),
  },
];
