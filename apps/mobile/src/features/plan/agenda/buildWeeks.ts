import type { Household } from "@bookbag/api";
import type { WeekStripDay } from "@bookbag/ui";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { parseISO } from "date-fns/parseISO";

import { formatDate, fromDeviceDate, type LocalDate } from "../../../format/dates";
import { formatList } from "../../../format/text";
import { getLastAgendaDay, type AgendaSection } from "./buildAgenda";

/** The weeks of the agenda, Monday first, with a dot for each child who has something on a day. */
export function buildWeeks(
  sections: readonly AgendaSection[],
  today: LocalDate,
  household: Household,
): WeekStripDay[][] {
  const lastDay = getLastAgendaDay(today);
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
      isDisabled: date < today || date > lastDay,
    };
  }

  return eachWeekOfInterval({ start: parseISO(today), end: parseISO(lastDay) }, { weekStartsOn: 1 }).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }).map((day) => buildDay(fromDeviceDate(day))),
  );
}
