import type { PlanItem } from "@bookbag/api";
import { Banner } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useHousehold } from "../../household/useHousehold";
import { getReviewQuestion } from "../../review/reviewQuestion";
import { isUncertain } from "../item/itemRules";

/** Says why an item is marked "Please check", and opens the Review queue. */
export function ItemReview({ item, planItems }: { item: PlanItem; planItems: readonly PlanItem[] }) {
  const navigation = useNavigation();
  const { timeZone } = useHousehold();
  if (!isUncertain(item)) return null;

  const proposal = planItems.find((candidate) => candidate.proposal?.targetItemId === item.id)?.proposal;
  const message = proposal
    ? `A newer letter says this ${proposal.kind === "move" ? "has moved" : "is cancelled"}.`
    : getReviewQuestion(item, timeZone);
  return (
    <Banner
      icon="review"
      title="Please check"
      message={message}
      onPress={() => navigation.navigate("ReviewQueue", { itemId: item.id })}
    />
  );
}
