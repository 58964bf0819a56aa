/** Arranges the plan into the sections of the agenda. */
import type { Holiday, PlanItem } from "@bookbag/api";

import { addLocalDays, countDaysBetween, type LocalDate } from "../../../format/dates";
import { isOpenTask } from "../item/itemRules";
import { getSchedule, type Schedule } from "../item/schedule";

export const AGENDA_WEEK_COUNT = 8;
/** A longer event, such as the summer holidays, is listed on its first remaining day and its last day only. */
const MAX_REPEATED_DAY_COUNT = 7;

export type AgendaSection =
  | { kind: "day"; key: string; day: LocalDate; holidayName?: string; items: PlanItem[] }
  | { kind: "overdue" | "undated" | "later"; key: string; day?: undefined; items: PlanItem[] };

export interface AgendaInput {
  items: readonly PlanItem[];
  today: LocalDate;
  timeZone: string;
  holidays?: readonly Holiday[];
  /** Days that get a section even when they have no items. */
  pinnedDays?: readonly LocalDate[];
}

function getListedDays({ firstDay, lastDay }: Schedule, today: LocalDate): LocalDate[] {
  const from = firstDay > today ? firstDay : today;
  if (from === lastDay) return [from];
  if (countDaysBetween(firstDay, lastDay) >= MAX_REPEATED_DAY_COUNT) return [from, lastDay];
  return Array.from({ length: countDaysBetween(from, lastDay) + 1 }, (_, index) => addLocalDays(from, index));
}

/** By day, then all-day before timed. The title and id keep the order the same on every phone. */
export function sortItems(items: readonly PlanItem[], timeZone: string): PlanItem[] {
  const keyedItems = items.map((item) => {
    const schedule = getSchedule(item, timeZone);
    return { item, key: [schedule?.firstDay ?? "9999", schedule?.startTime ?? "", item.title, item.id].join(" ") };
  });
  return keyedItems.sort((first, second) => (first.key < second.key ? -1 : 1)).map(({ item }) => item);
}

export function buildAgenda({ items, today, timeZone, holidays = [], pinnedDays = [] }: AgendaInput): AgendaSection[] {
  const lastAgendaDay = addLocalDays(today, AGENDA_WEEK_COUNT * 7 - 1);
  const isAgendaDay = (day: LocalDate) => day >= today && day <= lastAgendaDay;
  const holidayNames = new Map(holidays.map(({ date, name }) => [date, name]));
  const itemsByDay = new Map([...pinnedDays, ...holidayNames.keys()].map((day) => [day, [] as PlanItem[]]));
  const groups = { overdue: [] as PlanItem[], undated: [] as PlanItem[], later: [] as PlanItem[] };

  for (const item of sortItems(items, timeZone)) {
    const schedule = getSchedule(item, timeZone);
    if (!schedule) {
      // The server lists a done one until the end of the day on which it was ticked.
      groups.undated.push(item);
    } else if (schedule.lastDay < today) {
      if (isOpenTask(item)) groups.overdue.push(item);
    } else if (schedule.firstDay > lastAgendaDay) {
      groups.later.push(item);
    } else {
      for (const day of getListedDays(schedule, today)) itemsByDay.set(day, [...(itemsByDay.get(day) ?? []), item]);
    }
  }

  const daySections = [...itemsByDay.keys()]
    .filter(isAgendaDay)
    .sort()
    .map((day): AgendaSection => ({
      kind: "day",
      key: day,
      day,
      holidayName: holidayNames.get(day),
      items: itemsByDay.get(day) ?? [],
    }));
  const getGroupSection = (kind: keyof typeof groups): AgendaSection[] =>
    groups[kind].length > 0 ? [{ kind, key: kind, items: groups[kind] }] : [];

  return [...getGroupSection("overdue"), ...daySections, ...getGroupSection("undated"), ...getGroupSection("later")];
}
