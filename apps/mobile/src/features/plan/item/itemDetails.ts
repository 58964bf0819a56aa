/** The wording of an item's second line. */
import type { Child, Household, PlanItem } from "@bookbag/api";
import type { Tone } from "@bookbag/ui";

import { countDaysBetween, formatDateFrom, formatTime, type LocalDate } from "../../../format/dates";
import { formatPence, parsePence } from "../../../format/money";
import { formatCount } from "../../../format/text";
import { isOpenTask, isUncertain } from "./itemRules";
import { formatSchedule, getSchedule } from "./schedule";

export interface Detail {
  text: string;
  /** Draws the text bold, in this tone. */
  tone?: Tone;
}

const URGENT_DAY_COUNT = 7;
const SCHOOL_SUFFIX =
  /(\s+(primary|secondary|infants?|junior|nursery|high|community|school|academy|college|catholic|church of england|c ?of ?e|ce|rc))+$/i;

export function getItemChildren(item: PlanItem, household: Household): Child[] {
  return household.children.filter(({ id }) => item.childIds.includes(id));
}

/** An item that siblings share takes no child's colour. */
export function getItemColour(item: PlanItem, household: Household): string | undefined {
  const children = getItemChildren(item, household);
  return children.length === 1 ? children[0]?.colour : undefined;
}

/** "Oakfield" for "Oakfield Primary School", unless another of the household's schools shortens to the same. */
export function getSchoolLabel(schoolId: string | null, { schools }: Household): string | undefined {
  const removeSuffix = (name: string) => name.replace(SCHOOL_SUFFIX, "");
  const name = schools.find(({ id }) => id === schoolId)?.name;
  if (!name) return undefined;
  const isUnique = schools.every(
    (school) => school.id === schoolId || removeSuffix(school.name) !== removeSuffix(name),
  );
  return isUnique ? removeSuffix(name) : name;
}

function getMemberName(memberId: string | null, household: Household): string | undefined {
  return memberId === household.memberId ? "you" : household.members.find(({ id }) => id === memberId)?.displayName;
}

/** "4 days left". Undefined unless the item is an open deadline, or an overdue to-do. */
export function getCountdown(item: PlanItem, timeZone: string, today: LocalDate): Detail | undefined {
  const schedule = getSchedule(item, timeZone);
  if (!schedule || !isOpenTask(item)) return undefined;

  const dayCount = countDaysBetween(today, schedule.lastDay);
  if (dayCount < 0) return { text: `${formatCount(-dayCount, "day")} late`, tone: "danger" };
  if (item.type !== "deadline") return undefined;
  if (dayCount === 0) return { text: "Due today", tone: "primary" };
  return { text: `${formatCount(dayCount, "day")} left`, tone: dayCount <= URGENT_DAY_COUNT ? "primary" : undefined };
}

export function getStatus(item: PlanItem, household: Household): Detail | undefined {
  if (item.isCancelled) return { text: "Cancelled", tone: "danger" };
  if (item.isDone) {
    const name = getMemberName(item.doneBy, household);
    return { text: name ? `Done by ${name}` : "Done" };
  }
  if (item.proposal) {
    return { text: `${item.proposal.kind === "move" ? "New date" : "Called off"}, please check`, tone: "primary" };
  }
  return isUncertain(item) ? { text: "Please check", tone: "primary" } : undefined;
}

/** Undefined when the item has no amount, or its title already states it. */
export function getCostText({ amountPence, title }: PlanItem): string | undefined {
  const titleAmounts = title.match(/£[\d,]+(\.\d\d)?/g)?.map(parsePence) ?? [];
  return amountPence && !titleAmounts.includes(amountPence) ? formatPence(amountPence) : undefined;
}

function getAssignment(item: PlanItem, household: Household): string | undefined {
  const name = getMemberName(item.assigneeId, household);
  if (!name || item.isDone || item.isCancelled) return undefined;
  return item.assigneeId === household.memberId ? "You’re doing it" : `${name} is doing it`;
}

function getDateText(
  item: PlanItem,
  timeZone: string,
  today: LocalDate,
  day: LocalDate | undefined,
): string | undefined {
  const schedule = getSchedule(item, timeZone);
  if (!schedule) return undefined;
  if (!day) return formatSchedule({ ...schedule, startTime: null, endTime: null }, today, "short");
  if (schedule.firstDay === schedule.lastDay) return undefined;
  if (day !== schedule.lastDay) return `Until ${formatDateFrom(schedule.lastDay, today, "short")}`;
  return schedule.endTime ? `Ends at ${formatTime(schedule.endTime)}` : "Last day";
}

/** What follows the children's names. `day` is the day that the row is listed under, if any. */
export function getRowDetails(item: PlanItem, household: Household, today: LocalDate, day?: LocalDate): Detail[] {
  const countdown = getCountdown(item, household.timeZone, today);
  const isOverdue = countdown?.tone === "danger";
  const details = [
    getSchoolLabel(item.schoolId, household),
    isOverdue ? undefined : getDateText(item, household.timeZone, today, day),
    getCostText(item),
    countdown,
    getStatus(item, household),
    getAssignment(item, household),
  ];
  return details
    .filter((detail) => detail !== undefined)
    .map((detail) => (typeof detail === "string" ? { text: detail } : detail));
}
