import type { Household } from "@bookbag/api";
import type { WeekStripDay } from "@bookbag/ui";

import { addLocalDays, formatDate, type LocalDate } from "../../../format/dates";
import { formatList } from "../../../format/text";
import { AGENDA_WEEK_COUNT, type AgendaSection } from "./buildAgenda";

/** The agenda in pages of 7 days from today, with a dot for each child who has something on a day. */
export function buildWeeks(
  sections: readonly AgendaSection[],
  today: LocalDate,
  household: Household,
): WeekStripDay[][] {
  const itemsByDay = new Map(sections.map(({ day, items }) => [day, items]));

  function buildDay(date: LocalDate): WeekStripDay {
    const items = itemsByDay.get(date)?.filter(({ isCancelled }) => !isCancelled) ?? [];
    const children = household.children.filter(({ id }) => items.some(({ childIds }) => childIds.includes(id)));
    const names = formatList(children.map(({ firstName }) => firstName));
    return {
      date,
      weekdayInitial: formatDate(date, "weekdayInitial"),
      dayNumber: formatDate(date, "day"),
      accessibilityLabel: `${formatDate(date, "long")}${names && `, something on for ${names}`}`,
      childColours: children.map(({ colour }) => colour),
      isToday: date === today,
    };
  }

  return Array.from({ length: AGENDA_WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => buildDay(addLocalDays(today, weekIndex * 7 + dayIndex))),
  );
}
