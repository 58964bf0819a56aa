import type { Household, PlanItem } from "@bookbag/api";

import { countDaysBetween, type LocalDate } from "../../format/dates";
import { isInAgenda, isOpenPayment } from "../plan/item/itemRules";
import { getSchedule } from "../plan/item/schedule";

/** A longer title makes a chip wider than the screen. */
const MAX_TITLE_LENGTH = 28;

/** Questions that the plan can answer, most urgent first. */
export function suggestQuestions(items: readonly PlanItem[], household: Household, today: LocalDate): string[] {
  const upcoming = items
    .filter((item) => isInAgenda(item) && !item.isDone && !item.isCancelled)
    .flatMap((item) => {
      const firstDay = getSchedule(item, household.timeZone)?.firstDay;
      return firstDay && firstDay >= today ? { item, dayCount: countDaysBetween(today, firstDay) } : [];
    })
    .sort((first, second) => first.dayCount - second.dayCount);
  // Weeks run from Monday.
  const daysToNextWeek = 7 - ((new Date(today).getUTCDay() + 6) % 7);
  const nextWeekItems = upcoming.filter(({ dayCount }) => dayCount >= daysToNextWeek && dayCount < daysToNextWeek + 7);
  const childWithItems = household.children.find(({ id }) =>
    nextWeekItems.some(({ item }) => item.childIds.includes(id)),
  );
  const laterEvent = upcoming.find(
    ({ item, dayCount }) => item.type === "event" && dayCount > 1 && item.title.length <= MAX_TITLE_LENGTH,
  );

  return [
    upcoming.some(({ dayCount }) => dayCount === 1) && "What’s on tomorrow?",
    items.some(isOpenPayment) && "What do I need to pay?",
    childWithItems && `What’s on for ${childWithItems.firstName} next week?`,
    laterEvent && `When is ${laterEvent.item.title}?`,
  ].filter((question) => typeof question === "string");
}
