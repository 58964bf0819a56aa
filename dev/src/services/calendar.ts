import type { CalendarService, DeviceCalendar, DeviceEvent, EventContent } from "@bookbag/mobile/src/services/calendar";

import { FakePermission } from "./permission";

export interface FakeEvent extends EventContent {
  id: string;
  calendarId: string;
}

function getStart({ schedule }: EventContent): Date {
  return new Date(schedule.isAllDay ? schedule.firstDate : schedule.startAt);
}

export class FakeCalendar extends FakePermission implements CalendarService {
  calendars: DeviceCalendar[] = [
    { id: "home", title: "Home", accountName: "iCloud" },
    { id: "family", title: "Family", accountName: "sam@example.com" },
  ];
  events: FakeEvent[] = [];
  private createdCount = 0;

  constructor() {
    super("undetermined");
  }

  async listWritableCalendars(): Promise<DeviceCalendar[]> {
    return this.calendars;
  }

  async listEvents(calendarId: string, start: Date, end: Date): Promise<DeviceEvent[]> {
    return this.events
      .filter((event) => event.calendarId === calendarId && getStart(event) >= start && getStart(event) <= end)
      .map((event) => ({
        id: event.id,
        notes: event.notes,
        startAt: getStart(event),
        isAllDay: event.schedule.isAllDay,
        update: async (content) => void Object.assign(event, content),
        delete: async () => void (this.events = this.events.filter((other) => other !== event)),
      }));
  }

  async createEvent(calendarId: string, content: EventContent): Promise<string> {
    const id = `event-${++this.createdCount}`;
    this.events.push({ id, calendarId, ...content });
    return id;
  }
}
