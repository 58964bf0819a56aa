import {
  EntityTypes,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from "expo-calendar";
import { Platform } from "react-native";

import { addLocalDays, toInstant } from "../../format/dates";
import type { CalendarService, DeviceEvent, EventContent, EventSchedule } from "../calendar";
import { toPermissionState } from "./permission";

interface NativeSchedule {
  allDay: boolean;
  startDate: Date;
  endDate: Date;
  timeZone?: string;
}

function getMidnight(date: string, timeZone: string): Date {
  return new Date(toInstant(date, "00:00", timeZone));
}

/** expo-calendar passes all-day dates through unchanged, and each platform has its own convention. */
function toNativeSchedule(schedule: EventSchedule): NativeSchedule {
  if (!schedule.isAllDay) {
    const { startAt, endAt, timeZone } = schedule;
    return { allDay: false, startDate: new Date(startAt), endDate: new Date(endAt), timeZone };
  }
  if (Platform.OS === "android") {
    // CalendarContract: UTC midnight, exclusive end.
    return {
      allDay: true,
      startDate: getMidnight(schedule.firstDate, "UTC"),
      endDate: getMidnight(addLocalDays(schedule.lastDate, 1), "UTC"),
      timeZone: "UTC",
    };
  }
  // EventKit: midnight in the phone's own zone, inclusive end.
  const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    allDay: true,
    startDate: getMidnight(schedule.firstDate, deviceTimeZone),
    endDate: getMidnight(schedule.lastDate, deviceTimeZone),
  };
}

function toNativeDetails({ schedule, ...text }: EventContent): Partial<ExpoCalendarEvent> {
  return { ...text, ...toNativeSchedule(schedule) };
}

// Changes go through the listed object. On iOS its `id` is a calendarItemIdentifier, while
// `ExpoCalendarEvent.get` looks up an eventIdentifier.
function toDeviceEvent(event: ExpoCalendarEvent): DeviceEvent {
  return {
    id: event.id,
    notes: event.notes ?? "",
    startAt: new Date(event.startDate),
    isAllDay: event.allDay,
    update: (content) => event.update(toNativeDetails(content)),
    delete: () => event.delete(),
  };
}

export const nativeCalendar: CalendarService = {
  getPermission: async () => toPermissionState(await getCalendarPermissions()),
  requestPermission: async () => toPermissionState(await requestCalendarPermissions()),

  async listWritableCalendars() {
    const calendars = await getCalendars(EntityTypes.EVENT);
    return (
      calendars
        // Android lists no events for a hidden calendar, so each sync would duplicate them.
        .filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false)
        .map(({ id, title, source }) => ({ id, title, accountName: source.name }))
    );
  },

  async listEvents(calendarId, start, end) {
    return (await listEvents([calendarId], start, end)).map(toDeviceEvent);
  },

  async createEvent(calendarId, content) {
    const calendar = await ExpoCalendar.get(calendarId);
    return (await calendar.createEvent(toNativeDetails(content))).id;
  },
};
