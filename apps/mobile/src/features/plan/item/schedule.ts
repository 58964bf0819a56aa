/** Converts between an item's instants and the days and times that a parent sees. */
import type { ItemType, PlanItem } from "@bookbag/api";

import {
  addLocalDays,
  countDaysBetween,
  formatDateFrom,
  formatTime,
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from "../../../format/dates";

export interface Schedule {
  firstDay: LocalDate;
  /** Inclusive. */
  lastDay: LocalDate;
  /** Null for an all-day item. */
  startTime: LocalTime | null;
  endTime: LocalTime | null;
}

export type ItemTimes = Pick<PlanItem, "startAt" | "endAt" | "allDay"> & Partial<Pick<PlanItem, "dueAt">>;

const MIDNIGHT = "00:00";

function computeSchedule(item: PlanItem, timeZone: string): Schedule | null {
  const isEvent = item.type === "event";
  const start = isEvent ? item.startAt : item.dueAt;
  if (!start) return null;

  const end = isEvent ? item.endAt : null;
  // An event that runs to the end of its last day ends at the next midnight.
  const lastMs = end ? Math.max(Date.parse(end) - 1, Date.parse(start)) : start;
  const endTime = end && toLocalTime(end, timeZone);
  return {
    firstDay: toLocalDate(start, timeZone),
    lastDay: toLocalDate(lastMs, timeZone),
    startTime: item.allDay ? null : toLocalTime(start, timeZone),
    endTime: item.allDay || endTime === MIDNIGHT ? null : endTime,
  };
}

// Zone conversion is slow on Hermes, and the agenda is rebuilt from every item after each tick.
const scheduleCache = new WeakMap<PlanItem, { timeZone: string; schedule: Schedule | null }>();

/** Null for an item with no date. */
export function getSchedule(item: PlanItem, timeZone: string): Schedule | null {
  const cached = scheduleCache.get(item);
  if (cached?.timeZone === timeZone) return cached.schedule;

  const schedule = computeSchedule(item, timeZone);
  scheduleCache.set(item, { timeZone, schedule });
  return schedule;
}

/** An event has no `dueAt` here, because the server derives it. */
export function toItemTimes(type: ItemType, schedule: Schedule | null, timeZone: string): ItemTimes {
  if (!schedule) return { startAt: null, endAt: null, allDay: true, dueAt: null };

  const { firstDay, lastDay, startTime, endTime } = schedule;
  const allDay = startTime === null;
  if (type !== "event") {
    return { startAt: null, endAt: null, allDay, dueAt: toInstant(firstDay, startTime ?? "23:59", timeZone) };
  }

  const startAt = toInstant(firstDay, startTime ?? MIDNIGHT, timeZone);
  if (endTime) return { startAt, endAt: toInstant(lastDay, endTime, timeZone), allDay };
  const runsToMidnight = allDay || lastDay > firstDay;
  return { startAt, endAt: runsToMidnight ? toInstant(addLocalDays(lastDay, 1), MIDNIGHT, timeZone) : null, allDay };
}

/** Keeps the times of day and the number of days. */
export function moveSchedule(schedule: Schedule | null, firstDay: LocalDate): Schedule {
  if (!schedule) return { firstDay, lastDay: firstDay, startTime: null, endTime: null };
  return {
    ...schedule,
    firstDay,
    lastDay: addLocalDays(firstDay, countDaysBetween(schedule.firstDay, schedule.lastDay)),
  };
}

/** "Friday 6 November", "Fri 6 Nov, 4:30pm to 7pm" or "Mon 26 Oct to Fri 30 Oct". */
export function formatSchedule(schedule: Schedule | null, today: LocalDate, style: "long" | "short"): string {
  if (!schedule) return "No date";

  const { firstDay, lastDay, startTime, endTime } = schedule;
  const isMultiDay = firstDay !== lastDay;
  const formatDay = (day: LocalDate) => formatDateFrom(day, today, isMultiDay || startTime ? "short" : style);
  const start = [formatDay(firstDay), startTime && formatTime(startTime)];
  const end = [isMultiDay && formatDay(lastDay), endTime && formatTime(endTime)];
  return [start, end]
    .map((parts) => parts.filter(Boolean).join(", "))
    .filter(Boolean)
    .join(" to ");
}
