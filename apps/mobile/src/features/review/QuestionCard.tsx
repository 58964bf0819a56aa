import type { PlanItem } from "@bookbag/api";
import { Chip, ChipGroup, Icon, Inline, Stack, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { formatDateFrom, type LocalDate } from "../../format/dates";
import { formatItemsName } from "../../format/text";
import { useServices } from "../../services/context";
import { useToday, type ItemChanges } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { ChildChips } from "../plan/item/ChildChips";
import { getSharedSchoolId } from "../plan/item/getSharedSchoolId";
import { getCostText } from "../plan/item/itemDetails";
import { formatSchedule, getSchedule, moveSchedule, toItemTimes } from "../plan/item/schedule";
import { useItemActions } from "../plan/item/useItemActions";
import type { ReviewEntry } from "./buildReviewQueue";
import { ReviewCardFrame } from "./ReviewCardFrame";
import { getReviewQuestion, needsChildChoice } from "./reviewQuestion";

/** "Friday 6 November" for one item, "5 dates, from Tue 3 Nov until Tue 1 Dec" for a series in date order. */
function formatDates(items: readonly PlanItem[], timeZone: string, today: LocalDate): string {
  const [first = null, ...others] = items.map((item) => getSchedule(item, timeZone));
  const last = others.at(-1);
  if (!last) return formatSchedule(first, today, "long");
  const lastDayText = formatDateFrom(last.lastDay, today, "short");
  return `${items.length} dates, from ${formatSchedule(first, today, "short")} until ${lastDayText}`;
}

export function QuestionCard({ item, seriesItems }: ReviewEntry) {
  const navigation = useNavigation();
  const { household, isReadOnly } = useHousehold();
  const today = useToday();
  const { haptics } = useServices();
  const { updateWithUndo, deleteItems } = useItemActions();

  const schedule = getSchedule(item, household.timeZone);
  const candidateDays = [...(item.review?.candidateDates ?? [])].sort();
  const hasDayChoice = candidateDays.length > 1;
  const needsChild = needsChildChoice(item);
  const [chosenDay, setChosenDay] = useState<string>();
  const [childIds, setChildIds] = useState(
    household.children.length === 1 ? household.children.map(({ id }) => id) : item.childIds,
  );
  const day = chosenDay ?? schedule?.firstDay;

  function getAnswer(target: PlanItem): ItemChanges {
    const isMoved = day !== undefined && day !== schedule?.firstDay;
    return {
      isConfirmed: true,
      ...(isMoved && toItemTimes(target.type, moveSchedule(schedule, day), household.timeZone)),
      ...(needsChild && { childIds, schoolId: getSharedSchoolId(childIds, household) ?? target.schoolId }),
    };
  }

  function acceptItems() {
    haptics.playSuccess();
    const updates = seriesItems.map((target) => ({ item: target, changes: getAnswer(target) }));
    updateWithUndo(updates, `Accepted ${formatItemsName(seriesItems)}`);
  }

  return (
    <ReviewCardFrame
      item={item}
      title={item.title}
      acceptLabel="Accept"
      canAccept={!needsChild || childIds.length > 0}
      onDiscard={() => deleteItems(seriesItems, "Discarded")}
      onEdit={() => navigation.navigate("ItemEditor", { itemId: item.id })}
      onAccept={acceptItems}
    >
      {!hasDayChoice && (
        <Inline>
          <Icon name={seriesItems.length > 1 ? "repeat" : item.type} size="sm" tone="muted" />
          <Text tone="muted">
            {[formatDates(seriesItems, household.timeZone, today), getCostText(item)].filter(Boolean).join(" · ")}
          </Text>
        </Inline>
      )}
      <Stack gap="xs">
        <Text variant="bodyStrong">{getReviewQuestion(item, household.timeZone)}</Text>
        {hasDayChoice && (
          <ChipGroup>
            {candidateDays.map((candidate) => (
              <Chip
                key={candidate}
                role="radio"
                variant="inset"
                label={formatDateFrom(candidate, today, "short")}
                isSelected={candidate === day}
                isDisabled={isReadOnly}
                onPress={() => setChosenDay(candidate)}
              />
            ))}
          </ChipGroup>
        )}
        {needsChild && (
          <ChildChips variant="inset" childIds={childIds} isDisabled={isReadOnly} onChange={setChildIds} />
        )}
      </Stack>
    </ReviewCardFrame>
  );
}
