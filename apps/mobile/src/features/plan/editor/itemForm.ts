/** The editor's values, their rules, and their conversion to and from an item. */
import type { Household, NewItem, PlanItem } from "@bookbag/api";
import { z } from "zod";

import { addLocalDays, countDaysBetween, type LocalDate } from "../../../format/dates";
import { parsePence } from "../../../format/money";
import type { ItemChanges } from "../../../sync";
import { getSharedSchoolId } from "../item/getSharedSchoolId";
import { getSchedule, toItemTimes, type Schedule } from "../item/schedule";

export const MAX_LENGTHS = { title: 120, location: 200, notes: 2000 };
const MAX_PENCE = 10_000_000;

const fieldsSchema = z.object({
  type: z.enum(["event", "deadline", "todo"]),
  title: z.string().trim().min(1, "Give it a title.").max(MAX_LENGTHS.title, "Keep the title a bit shorter."),
  childIds: z.array(z.string()).min(1, "Choose who it’s for."),
  schoolId: z.string().nullable(),
  firstDay: z.string().nullable(),
  /** Null for an item of one day. */
  lastDay: z.string().nullable(),
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  location: z.string().trim().max(MAX_LENGTHS.location, "Keep the place a bit shorter."),
  amount: z
    .string()
    .trim()
    .refine((text) => text === "" || (parsePence(text) ?? Infinity) <= MAX_PENCE, "Enter an amount such as 12.50."),
  notes: z.string().trim().max(MAX_LENGTHS.notes, "Keep the notes a bit shorter."),
});

export type ItemFormValues = z.infer<typeof fieldsSchema>;

/** Ignores the values that the form hides for the chosen type. */
function toSchedule({ type, firstDay, lastDay, startTime, endTime }: ItemFormValues): Schedule | null {
  if (!firstDay) return null;
  if (type !== "event") return { firstDay, lastDay: firstDay, startTime, endTime: null };
  return { firstDay, lastDay: lastDay ?? firstDay, startTime, endTime: startTime && endTime };
}

export const itemFormSchema = fieldsSchema.superRefine((values, context) => {
  const addIssue = (field: keyof ItemFormValues, message: string) =>
    context.addIssue({ code: "custom", path: [field], message });
  const schedule = toSchedule(values);
  if (!schedule) {
    if (values.type !== "todo") addIssue("firstDay", "Choose a date.");
    return;
  }

  const { firstDay, lastDay, startTime, endTime } = schedule;
  if (lastDay < firstDay) addIssue("lastDay", "The last day can’t be before the first.");
  if (lastDay === firstDay && startTime && endTime && endTime < startTime)
    addIssue("endTime", "It can’t end before it starts.");
});

export function getNewFormValues(household: Household, firstDay: LocalDate, childId?: string): ItemFormValues {
  const isOnlyChild = household.children.length === 1;
  const childIds = household.children.map(({ id }) => id).filter((id) => isOnlyChild || id === childId);
  const schoolId = getSharedSchoolId(childIds, household);
  return {
    type: "event",
    title: "",
    childIds,
    schoolId,
    firstDay,
    lastDay: null,
    startTime: null,
    endTime: null,
    location: "",
    amount: "",
    notes: "",
  };
}

export function toFormValues(item: PlanItem, timeZone: string): ItemFormValues {
  const schedule = getSchedule(item, timeZone);
  return {
    type: item.type,
    title: item.title,
    childIds: item.childIds,
    schoolId: item.schoolId,
    firstDay: schedule?.firstDay ?? null,
    lastDay: schedule && schedule.lastDay !== schedule.firstDay ? schedule.lastDay : null,
    startTime: schedule?.startTime ?? null,
    endTime: schedule?.endTime ?? null,
    location: item.location ?? "",
    amount: item.amountPence === null ? "" : (item.amountPence / 100).toFixed(2),
    notes: item.notes ?? "",
  };
}

function toPlainFields({ type, title, childIds, schoolId, location, amount, notes }: ItemFormValues) {
  return {
    type,
    title,
    childIds: [...childIds].sort(),
    schoolId,
    location: location || null,
    amountPence: parsePence(amount),
    notes: notes || null,
  };
}

export function toNewItem(values: ItemFormValues, timeZone: string): Omit<NewItem, "id"> {
  return { ...toPlainFields(values), ...toItemTimes(values.type, toSchedule(values), timeZone) };
}

const isEqual = (first: unknown, second: unknown) => JSON.stringify(first) === JSON.stringify(second);

/** Only what differs between `initial` and `values`, so that another member's edit to another field survives. */
export function toChanges(initial: ItemFormValues, values: ItemFormValues, timeZone: string): ItemChanges {
  const initialFields: Record<string, unknown> = toPlainFields(initial);
  const changes = Object.fromEntries(
    Object.entries(toPlainFields(values)).filter(([field, value]) => !isEqual(value, initialFields[field])),
  );
  const schedule = toSchedule(values);
  if (values.type === initial.type && isEqual(schedule, toSchedule(initial))) return changes;
  return { ...changes, ...toItemTimes(values.type, schedule, timeZone) };
}

/** The same edit for `sibling`, another item of the series. Its day moves by as many days as the edited one. */
export function toSiblingChanges(
  sibling: PlanItem,
  initial: ItemFormValues,
  values: ItemFormValues,
  timeZone: string,
): ItemChanges {
  const siblingDay = getSchedule(sibling, timeZone)?.firstDay;
  const dayCount = siblingDay && initial.firstDay ? countDaysBetween(initial.firstDay, siblingDay) : 0;
  const shiftDay = (day: LocalDate | null) => day && addLocalDays(day, dayCount);
  const shiftValues = (source: ItemFormValues) => ({
    ...source,
    firstDay: shiftDay(source.firstDay),
    lastDay: shiftDay(source.lastDay),
  });
  return toChanges(shiftValues(initial), shiftValues(values), timeZone);
}
