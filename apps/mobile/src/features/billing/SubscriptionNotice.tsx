import { Banner } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { countTrialDaysLeft, describeSubscription } from "./describeSubscription";

const TRIAL_NOTICE_DAY_COUNT = 2;

/** Warns the owner shortly before the plan would become read-only. */
export function SubscriptionNotice() {
  const navigation = useNavigation();
  const today = useToday();
  const { household, isOwner } = useHousehold();
  const { subscriptionState } = household;
  const isTrialEnding = subscriptionState === "trial" && countTrialDaysLeft(household, today) <= TRIAL_NOTICE_DAY_COUNT;
  if (!isOwner || !(isTrialEnding || subscriptionState === "grace")) return null;

  const { title, detail } = describeSubscription(household, today);
  return (
    <Banner
      icon="subscription"
      tone={isTrialEnding ? "default" : "danger"}
      title={title}
      message={isTrialEnding ? `${detail}. Subscribe to keep your letters coming in.` : detail}
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}
