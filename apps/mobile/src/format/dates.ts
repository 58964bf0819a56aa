/**
 * Dates as a parent reads them. An `Instant` becomes a `LocalDate` in the household's time zone,
 * never the phone's. From there on, arithmetic and formatting involve no zone.
 */
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { fromWallClockMs, toWallClockMs } from "./timeZone";

/** RFC 3339. */
export type Instant = string;
/** YYYY-MM-DD. Sorts as text. */
export type LocalDate = string;
/** HH:mm. Sorts as text. */
export type LocalTime = string;

/** An ISO 8601 string whose date and time are local to `timeZone`. */
function formatWallClock(instant: Instant | Date | number, timeZone: string): string {
  return new Date(toWallClockMs(new Date(instant).getTime(), timeZone)).toISOString();
}

export function toLocalDate(instant: Instant | Date | number, timeZone: string): LocalDate {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  return formatWallClock(instant, timeZone).slice(11, 16);
}

export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  return new Date(fromWallClockMs(Date.parse(`${date}T${time}:00Z`), timeZone)).toISOString();
}

/** For a `Date` that stands for a calendar day, such as a date picker's. */
export function fromDeviceDate(date: Date): LocalDate {
  return format(date, "yyyy-MM-dd");
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDeviceDate(addDays(parseISO(date), dayCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

const datePatterns = {
  /** Friday 6 November */
  long: "EEEE d MMMM",
  /** Fri 6 Nov */
  short: "EEE d MMM",
  /** 6 Nov */
  dayMonth: "d MMM",
  /** 6 November 2026 */
  full: "d MMMM yyyy",
  weekday: "EEEE",
  weekdayInitial: "EEEEE",
  day: "d",
  ordinalDay: "do",
  month: "MMMM",
  monthYear: "MMMM yyyy",
};

export type DateStyle = keyof typeof datePatterns;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return format(parseISO(date), datePatterns[style]);
}

/** Adds the year to a date that is more than half a year from `today`, where it would be ambiguous. */
export function formatDateFrom(date: LocalDate, today: LocalDate, style: "long" | "short" | "dayMonth"): string {
  const isDistant = Math.abs(countDaysBetween(today, date)) > 182;
  return isDistant ? `${formatDate(date, style)} ${date.slice(0, 4)}` : formatDate(date, style);
}

/** "Yesterday", "Today" or "Tomorrow". Undefined for any other day. */
export function getRelativeDayName(date: LocalDate, today: LocalDate): string | undefined {
  return ["Yesterday", "Today", "Tomorrow"][countDaysBetween(today, date) + 1];
}

/** "4:30pm", or "7pm" on the hour. */
export function formatTime(time: LocalTime): string {
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return format(new Date(2000, 0, 1, hours, minutes), minutes === 0 ? "haaa" : "h:mmaaa");
}
