import { defineDeviceStore } from "../../storage/deviceStore";
import type { CalendarLink } from "./diffCalendar";

export interface CalendarState {
  /** Null while sync is off. */
  calendarId: string | null;
  /** May name earlier calendars, whose events the next sync moves. */
  links: CalendarLink[];
  lastSyncedAt: string | null;
  problem: "calendar_missing" | "write_failed" | null;
}

export const calendarStore = defineDeviceStore<CalendarState>("bookbag.calendar", 1, {
  calendarId: null,
  links: [],
  lastSyncedAt: null,
  problem: null,
});
