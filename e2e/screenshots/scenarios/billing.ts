import type { Scenario } from "../scenario";
import { changeHousehold, expireSubscription, tapInOrder } from "../steps";

const expireWithLetters = changeHousehold({ subscriptionState: "expired", queuedSourceCount: 3 });
const openPaywall = tapInOrder("Household", "Manage subscription");

export const billingScenarios: Scenario[] = [
  {
    name: "paywall-expired",
    hasNarrowVariant: true,
    arrange: expireWithLetters,
    act: ({ waitForText }) => waitForText("Yearly"),
  },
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
  {
    name: "paywall-unavailable",
    arrange: expireWithLetters,
    configureServices: ({ billing }) => void (billing.offers = []),
  },
  {
    name: "paywall-error",
    arrange: expireWithLetters,
    configureServices: ({ billing }) => void (billing.outcome = "failure"),
    act: tapInOrder("Subscribe"),
  },
  {
    name: "paywall-loading",
    arrange: expireSubscription,
    configureServices: ({ billing }) => void (billing.getStatus = () => new Promise(() => undefined)),
  },
  {
    name: "paywall-offers",
    hasNarrowVariant: true,
    arrange: expireSubscription,
    act: ({ scrollTo }) => scrollTo("Renews until"),
  },
  {
    name: "paywall-offline",
    arrange: expireSubscription,
    act: ({ goOffline, tap }) => goOffline().then(() => tap("Subscribe")),
  },
];
