import type { PlanItem } from "@bookbag/api";
import { AgendaRow } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { formatTime, type LocalDate } from "../../../format/dates";
import { formatList } from "../../../format/text";
import { useToday } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";
import { DetailSpans } from "./DetailSpans";
import { getItemChildren, getItemColour, getRowDetails } from "./itemDetails";
import { isTask, ITEM_TYPE_LABELS } from "./itemRules";
import { getSchedule } from "./schedule";
import { useItemActions } from "./useItemActions";

export interface PlanItemRowProps {
  item: PlanItem;
  /** The day that the row is listed under. Without it the row states its own date. */
  day?: LocalDate;
}

export const PlanItemRow = memo(function PlanItemRow({ item, day }: PlanItemRowProps) {
  const navigation = useNavigation();
  const { household, isReadOnly } = useHousehold();
  const today = useToday();
  const { toggleDone, deleteItems } = useItemActions();

  const itemChildren = getItemChildren(item, household);
  const details = getRowDetails(item, household, today, day);
  const schedule = getSchedule(item, household.timeZone);
  const startsHere = !day || day === schedule?.firstDay;
  const startTime = schedule?.startTime && startsHere ? formatTime(schedule.startTime) : undefined;
  const endTime =
    schedule?.endTime && schedule.firstDay === schedule.lastDay ? formatTime(schedule.endTime) : undefined;
  const hasCheckbox = isTask(item) && !item.isCancelled && !item.proposal;
  const names = formatList(itemChildren.map(({ firstName }) => firstName));
  const spokenParts = [item.title, ITEM_TYPE_LABELS[item.type], startTime, names, ...details.map(({ text }) => text)];

  const toggleItem = () => toggleDone(item);
  const doneAction = item.isDone
    ? ({ label: "Not done", icon: "undo", onTrigger: toggleItem } as const)
    : ({ label: "Done", icon: "check", onTrigger: toggleItem } as const);

  return (
    <AgendaRow
      icon={item.type}
      childColour={getItemColour(item, household)}
      title={item.title}
      details={<DetailSpans itemChildren={itemChildren} details={details} />}
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      isStruck={item.isDone || item.isCancelled}
      startTime={startTime}
      endTime={endTime}
      checkbox={
        hasCheckbox
          ? { label: item.title, isChecked: item.isDone, isDisabled: isReadOnly, onPress: toggleItem }
          : undefined
      }
      leadingAction={hasCheckbox && !isReadOnly ? doneAction : undefined}
      trailingAction={
        isReadOnly ? undefined : { label: "Delete", icon: "delete", onTrigger: () => deleteItems([item]) }
      }
      onPress={() => navigation.navigate(item.proposal ? "ReviewQueue" : "ItemDetail", { itemId: item.id })}
    />
  );
});
