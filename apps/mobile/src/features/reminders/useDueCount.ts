import type { PlanItem } from "@bookbag/api";
import { useMemo } from "react";

import { addLocalDays, type LocalDate } from "../../format/dates";
import { usePlan, useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { isInAgenda, isTask } from "../plan/item/itemRules";
import { getSchedule } from "../plan/item/schedule";

/** Counts the open items that are overdue, or due within `dayCount` days. An event is never overdue. */
export function countDueItems(
  items: readonly PlanItem[],
  today: LocalDate,
  dayCount: number,
  timeZone: string,
): number {
  const lastDay = addLocalDays(today, dayCount);
  return items.filter((item) => {
    if (!item.dueAt || item.isDone || item.isCancelled || !isInAgenda(item)) return false;
    const day = getSchedule(item, timeZone)?.firstDay;
    return day !== undefined && day <= lastDay && (isTask(item) || day >= today);
  }).length;
}

/** The Plan tab's badge: what the member's reminders would have mentioned by today, with or without permission. */
export function useDueCount(): number {
  const { items } = usePlan();
  const today = useToday();
  const { member, timeZone } = useHousehold();
  const dayCount = Math.max(0, ...member.reminderOffsetDays);
  return useMemo(() => countDueItems(items, today, dayCount, timeZone), [items, today, dayCount, timeZone]);
}
