import type { PlanItem, Proposal } from "@bookbag/api";
import { Icon, Inline, showToast, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useServices } from "../../services/context";
import { usePlanEdits, usePlanItem, useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { formatSchedule, getSchedule, toItemTimes } from "../plan/item/schedule";
import { useItemActions } from "../plan/item/useItemActions";
import { ReviewCardFrame } from "./ReviewCardFrame";

/** A newer letter that moves or cancels an item already in the plan. */
export function ProposalCard({ item, proposal }: { item: PlanItem; proposal: Proposal }) {
  const navigation = useNavigation();
  const { timeZone } = useHousehold();
  const today = useToday();
  const { haptics } = useServices();
  const { updateItems } = usePlanEdits();
  const { updateWithUndo } = useItemActions();
  const target = usePlanItem(proposal.targetItemId).query.data;

  const isMove = proposal.kind === "move";
  const name = target?.title ?? item.title;
  const formatWhen = (datedItem: PlanItem) => formatSchedule(getSchedule(datedItem, timeZone), today, "short");

  function acceptProposal() {
    haptics.playSuccess();
    updateItems([{ item, changes: { isConfirmed: true } }]);
    showToast({
      message: isMove ? `Moved “${name}” to ${formatWhen(item)}` : `Marked “${name}” as cancelled`,
      action: target && { label: "Undo", onPress: () => restoreTarget(target) },
    });
  }

  /** An accepted proposal is gone, so Undo edits its target back to `previous`. */
  function restoreTarget(previous: PlanItem) {
    const changes = isMove
      ? toItemTimes(previous.type, getSchedule(previous, timeZone), timeZone)
      : { isCancelled: false };
    updateItems([{ item: previous, changes }]);
  }

  return (
    <ReviewCardFrame
      item={item}
      title={`${name} ${isMove ? "has moved" : "is cancelled"}`}
      discardLabel={isMove ? "Discard" : "Keep it"}
      acceptLabel={isMove ? "Move it" : "Cancel it"}
      onDiscard={() => updateWithUndo([{ item, changes: { isDeleted: true } }], `Kept “${name}” as it was`)}
      onEdit={isMove ? () => navigation.navigate("ItemEditor", { itemId: item.id }) : undefined}
      onAccept={acceptProposal}
    >
      <Inline canWrap>
        {target && (
          <>
            <Text tone="muted" isStruck accessibilityLabel={`Was ${formatWhen(target)}`}>
              {formatWhen(target)}
            </Text>
            <Icon name="arrowRight" size="sm" />
          </>
        )}
        <Text variant="bodyStrong" tone={isMove ? "default" : "danger"}>
          {isMove ? formatWhen(item) : "Cancelled"}
        </Text>
      </Inline>
    </ReviewCardFrame>
  );
}
