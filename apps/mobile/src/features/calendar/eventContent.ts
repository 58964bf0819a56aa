import type { Household, PlanItem } from "@bookbag/api";
import { addHours } from "date-fns/addHours";

import { toLocalDate } from "../../format/dates";
import { formatList } from "../../format/text";
import type { EventContent, EventSchedule } from "../../services/calendar";
import { isTask } from "../plan/item/itemRules";
import { getSchedule } from "../plan/item/schedule";

/** Includes the household, so that two households which share a calendar leave each other's events alone. */
function getTagPrefix(householdId: string): string {
  return `Bookbag ref: ${householdId.slice(-8)}/`;
}

/** Returns the id of the item that an event's `notes` are tagged with, or null for anyone else's event. */
export function readTaggedItemId(notes: string, householdId: string): string | null {
  const [, ...suffixes] = notes.split(getTagPrefix(householdId));
  return suffixes.at(-1)?.match(/^[\w-]+/)?.[0] ?? null;
}

function buildSchedule(item: PlanItem, timeZone: string): EventSchedule | null {
  const schedule = getSchedule(item, timeZone);
  const startAt = isTask(item) ? item.dueAt : item.startAt;
  if (!schedule || !startAt) return null;
  if (item.allDay) return { isAllDay: true, firstDate: schedule.firstDay, lastDate: schedule.lastDay };
  // A deadline is an instant. An event with no stated end is given an hour.
  const endAt = isTask(item) ? startAt : (item.endAt ?? addHours(startAt, 1).toISOString());
  return { isAllDay: false, startAt, endAt, timeZone };
}

function buildTitle(item: PlanItem, household: Household): string {
  const childNames = formatList(
    household.children.filter((child) => item.childIds.includes(child.id)).map((child) => child.firstName),
  );
  return [item.isDone && "✓", childNames && `${childNames}:`, item.title, item.hasOpenProposal && "(Please check)"]
    .filter(Boolean)
    .join(" ");
}

function buildNotes(item: PlanItem, household: Household): string {
  const member = household.members.find(({ id }) => id === household.memberId);
  const footer = `From ${member?.displayName ?? "your family"}’s Bookbag plan.\n${getTagPrefix(household.id)}${item.id}`;
  return item.notes ? `${item.notes}\n\n${footer}` : footer;
}

/** Returns the event that the phone's calendar should hold for `item`, or null if it should hold none. */
export function buildEventContent(item: PlanItem, household: Household): EventContent | null {
  const isAccepted = item.state === "confirmed" || item.state === "done";
  const schedule = buildSchedule(item, household.timeZone);
  if (!isAccepted || item.isDeleted || item.proposal || !schedule) return null;
  return {
    title: buildTitle(item, household),
    location: item.location,
    notes: buildNotes(item, household),
    schedule,
  };
}

export function getLastDate(schedule: EventSchedule): string {
  return schedule.isAllDay ? schedule.lastDate : toLocalDate(schedule.endAt, schedule.timeZone);
}
