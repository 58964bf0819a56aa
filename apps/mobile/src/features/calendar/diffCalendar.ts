import type { Household, PlanItem } from "@bookbag/api";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";
import { parseISO } from "date-fns/parseISO";

import { toInstant } from "../../format/dates";
import type { DeviceEvent, EventContent } from "../../services/calendar";
import { buildEventContent, getLastDate, readTaggedItemId } from "./eventContent";

/** What this phone last wrote for an item. */
export interface CalendarLink {
  planItemId: string;
  deviceEventId: string;
  calendarId: string;
  contentHash: string;
  lastDate: string;
}

export type EventSummary = Pick<DeviceEvent, "id" | "notes" | "startAt" | "isAllDay">;

export interface CalendarSnapshot<Event> {
  household: Household;
  /** The plan from a successful `GET /plan?from=`, with queued edits applied. */
  items: PlanItem[];
  from: string;
  links: CalendarLink[];
  /** Every event of the calendar within `getSyncRange`. */
  events: Event[];
}

export interface CalendarChanges<Event> {
  creates: { itemId: string; content: EventContent }[];
  updates: { itemId: string; content: EventContent; event: Event }[];
  deletes: Event[];
}

/** Covers the 18 months of a school feed, within the four years that EventKit allows a query. */
export function getSyncRange(from: string): { start: Date; end: Date } {
  return { start: addYears(parseISO(from), -1), end: addYears(parseISO(from), 2) };
}

export function hashContent(content: EventContent): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))).slice(0, 16);
}

function isInSyncRange({ schedule }: EventContent, from: string): boolean {
  const { start, end } = getSyncRange(from);
  const lastDate = parseISO(getLastDate(schedule));
  // The margin absorbs the difference between the phone's zone and the household's.
  return lastDate > addDays(start, 2) && lastDate < addDays(end, -2);
}

/** Groups the household's own events by item id. Events without the household's tag are dropped. */
function groupTaggedEvents<Event extends EventSummary>(events: Event[], householdId: string): Map<string, Event[]> {
  const eventsByItemId = new Map<string, Event[]>();
  // Ids differ between phones and notes do not, so two phones that share a calendar keep the same duplicate.
  const sortedEvents = [...events].sort((a, b) => Number(a.notes > b.notes) - Number(a.notes < b.notes));
  for (const event of sortedEvents) {
    const itemId = readTaggedItemId(event.notes, householdId);
    if (!itemId) continue;
    const group = eventsByItemId.get(itemId) ?? [];
    // An event that the user has set to repeat is listed once per occurrence.
    if (!group.some(({ id }) => id === event.id)) eventsByItemId.set(itemId, [...group, event]);
  }
  return eventsByItemId;
}

export function selectTaggedEvents<Event extends EventSummary>(events: Event[], householdId: string): Event[] {
  return [...groupTaggedEvents(events, householdId).values()].flat();
}

/** Computes the changes that make one device calendar match the plan. */
export function diffCalendar<Event extends EventSummary>(snapshot: CalendarSnapshot<Event>): CalendarChanges<Event> {
  const { household, items, from } = snapshot;
  const changes: CalendarChanges<Event> = { creates: [], updates: [], deletes: [] };
  const eventsByItemId = groupTaggedEvents(snapshot.events, household.id);
  const linksByEventId = new Map(snapshot.links.map((link) => [link.deviceEventId, link]));

  for (const item of items) {
    const events = eventsByItemId.get(item.id) ?? [];
    eventsByItemId.delete(item.id);
    const content = buildEventContent(item, household);
    if (!content || !isInSyncRange(content, from)) {
      changes.deletes.push(...events);
      continue;
    }
    const [event, ...duplicates] = events;
    if (event && linksByEventId.get(event.id)?.contentHash === hashContent(content)) {
      changes.deletes.push(...duplicates);
    } else if (event?.isAllDay === content.schedule.isAllDay) {
      changes.updates.push({ itemId: item.id, content, event });
      changes.deletes.push(...duplicates);
    } else {
      // On iOS, expo-calendar sets the dates before the all-day flag, so a change of kind replaces the event.
      changes.creates.push({ itemId: item.id, content });
      changes.deletes.push(...events);
    }
  }

  // The plan omits past items as well as deleted ones, and past events stay.
  const startOfPlan = new Date(toInstant(from, "00:00", household.timeZone));
  for (const event of [...eventsByItemId.values()].flat()) {
    const link = linksByEventId.get(event.id);
    if (link ? link.lastDate >= from : event.startAt >= startOfPlan) changes.deletes.push(event);
  }
  return changes;
}
