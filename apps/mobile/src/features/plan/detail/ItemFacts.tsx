import type { PlanItem } from "@bookbag/api";
import { DetailRow, List } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";
import { DetailSpans } from "../item/DetailSpans";
import { getCostText, getItemChildren } from "../item/itemDetails";
import { isTask } from "../item/itemRules";
import { formatSchedule, getSchedule } from "../item/schedule";
import { AssigneeRow } from "./AssigneeRow";
import { ReminderRow } from "./ReminderRow";

export function ItemFacts({ item, seriesCount }: { item: PlanItem; seriesCount: number }) {
  const navigation = useNavigation();
  const { household, isReadOnly } = useHousehold();
  const today = useToday();

  const schedule = getSchedule(item, household.timeZone);
  const children = getItemChildren(item, household);
  const yearGroup = children.length === 1 ? children[0]?.yearGroup : null;
  const school = household.schools.find(({ id }) => id === item.schoolId);
  const cost = getCostText(item);
  const isAllDayEvent = !isTask(item) && schedule?.startTime === null && schedule.firstDay === schedule.lastDay;
  const isOpen = !item.isDone && !item.isCancelled;
  const onPress = isReadOnly ? undefined : () => navigation.navigate("ItemEditor", { itemId: item.id });

  return (
    <List>
      <DetailRow
        icon="event"
        label={isTask(item) ? "Due" : "When"}
        value={
          isAllDayEvent
            ? `${formatSchedule(schedule, today, "short")}, all day`
            : formatSchedule(schedule, today, "long")
        }
        onPress={onPress}
      />
      {seriesCount > 1 && <DetailRow icon="repeat" label="Repeats" value={`${seriesCount} dates in the plan`} />}
      {children.length > 0 && (
        <DetailRow
          icon="child"
          label="For"
          value={children.map(({ firstName }) => firstName).join(", ")}
          onPress={onPress}
        >
          <DetailSpans itemChildren={children} details={yearGroup ? [{ text: yearGroup }] : []} />
        </DetailRow>
      )}
      {school && <DetailRow icon="school" label="School" value={school.name} onPress={onPress} />}
      {item.location ? <DetailRow icon="location" label="Where" value={item.location} onPress={onPress} /> : null}
      {cost ? <DetailRow icon="money" label="Cost" value={cost} onPress={onPress} /> : null}
      {isOpen && schedule && <ReminderRow item={item} />}
      {isOpen && <AssigneeRow item={item} />}
    </List>
  );
}
