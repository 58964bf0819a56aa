import { childColours } from "@bookbag/ui";
import { z } from "zod";

import { createOptionalTextSchema, createRequiredTextSchema } from "../../forms/schemas";

export const MAX_ADULT_COUNT = 5;
export const MAX_CHILD_COUNT = 12;
export const MAX_SCHOOL_COUNT = 10;
export const MAX_HOUSEHOLD_NAME_LENGTH = 60;

export const displayNameSchema = createRequiredTextSchema(40, "Enter your name.");
export const householdNameSchema = createRequiredTextSchema(
  MAX_HOUSEHOLD_NAME_LENGTH,
  "Enter a name for your household.",
);

const toNullable = (text: string) => text || null;

/** People paste a calendar's address with `webcal://`, or with no scheme. */
function normalizeFeedUrl(text: string): string {
  if (text === "" || /^https?:\/\//i.test(text)) return text;
  return text.includes("://") ? text.replace(/^webcals?:/i, "https:") : `https://${text}`;
}

export const schoolSchema = z.object({
  name: createRequiredTextSchema(100, "Enter the school’s name."),
  calendarFeedUrl: createOptionalTextSchema(2000)
    .transform(normalizeFeedUrl)
    .refine(
      (url) => url === "" || /^https?:\/\/[^\s/.]+\S*[.:]\S+$/i.test(url),
      "That doesn’t look like a web address.",
    )
    .transform(toNullable),
});

export const childSchema = z.object({
  firstName: createRequiredTextSchema(30, "Enter their first name."),
  yearGroup: createOptionalTextSchema(30).transform(toNullable),
  className: createOptionalTextSchema(30).transform(toNullable),
  colour: z.string(),
  schoolId: z.string().min(1, "Choose a school."),
});

export type SchoolValues = z.input<typeof schoolSchema>;
export type ChildValues = z.input<typeof childSchema>;

/** A new child, in the first colour that no sibling has. */
export function createChildValues(siblings: readonly { colour: string }[], schoolId: string): ChildValues {
  const unused = childColours.find(({ light }) => !siblings.some(({ colour }) => colour === light.solid));
  return { firstName: "", yearGroup: "", className: "", colour: (unused ?? childColours[0]).light.solid, schoolId };
}
