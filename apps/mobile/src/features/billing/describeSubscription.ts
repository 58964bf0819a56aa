import type { Household } from "@bookbag/api";

import { countDaysBetween, formatDate, toLocalDate, type LocalDate } from "../../format/dates";
import { formatCount } from "../../format/text";
import type { BillingPlan } from "../../services/billing";

export const planLabels: Record<BillingPlan, string> = { monthly: "Monthly", yearly: "Yearly" };

export function countTrialDaysLeft({ trialEndsAt, timeZone }: Household, today: LocalDate): number {
  return countDaysBetween(today, toLocalDate(trialEndsAt, timeZone));
}

export function describeSubscription(household: Household, today: LocalDate): { title: string; detail: string } {
  const { subscriptionPlan, subscriptionEndsAt, timeZone } = household;
  switch (household.subscriptionState) {
    case "trial": {
      const dayCount = countTrialDaysLeft(household, today);
      // The cached state outlasts the trial on a phone that has been offline.
      if (dayCount < 0) return { title: "Free trial", detail: `Ended ${formatCount(-dayCount, "day")} ago` };
      return { title: "Free trial", detail: dayCount > 0 ? `${formatCount(dayCount, "day")} left` : "Ends today" };
    }
    case "active":
      return {
        title: subscriptionPlan ? `${planLabels[subscriptionPlan]} subscription` : "Subscribed",
        detail: subscriptionEndsAt
          ? `Paid until ${formatDate(toLocalDate(subscriptionEndsAt, timeZone), "full")}`
          : "Covers your whole household",
      };
    case "grace":
      return {
        title: "There’s a payment problem",
        detail: "Update the payment method in your phone’s settings to keep your plan up to date.",
      };
    case "expired":
      return {
        title: subscriptionEndsAt ? "Your subscription has ended" : "Your free trial has ended",
        detail: "You can still read your plan.",
      };
  }
}
