import type { PermissionState } from "./permission";

export interface DeviceCalendar {
  id: string;
  title: string;
  /** The account that holds the calendar, such as "iCloud" or a Google address. */
  accountName: string;
}

export type EventSchedule =
  /** `firstDate` and `lastDate` are inclusive, as YYYY-MM-DD. */
  | { isAllDay: true; firstDate: string; lastDate: string }
  | { isAllDay: false; startAt: string; endAt: string; timeZone: string };

export interface EventContent {
  title: string;
  location: string | null;
  notes: string;
  schedule: EventSchedule;
}

export interface DeviceEvent {
  id: string;
  notes: string;
  startAt: Date;
  isAllDay: boolean;
  update(content: EventContent): Promise<void>;
  delete(): Promise<void>;
}

export interface CalendarService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  listWritableCalendars(): Promise<DeviceCalendar[]>;
  listEvents(calendarId: string, start: Date, end: Date): Promise<DeviceEvent[]>;
  /** Resolves to the id of the new event. */
  createEvent(calendarId: string, content: EventContent): Promise<string>;
}
