import type { NewHousehold } from "@bookbag/api";
import { v4 as createId } from "uuid";
import { z } from "zod";

import { createOptionalTextSchema } from "../../forms/schemas";
import {
  childSchema,
  createChildValues,
  displayNameSchema,
  MAX_HOUSEHOLD_NAME_LENGTH,
  schoolSchema,
} from "../household/schemas";

export function getDefaultHouseholdName(displayName: string): string {
  return `${displayName.trim()}’s family`;
}

export const setupSchema = z
  .object({
    displayName: displayNameSchema,
    name: createOptionalTextSchema(MAX_HOUSEHOLD_NAME_LENGTH),
    // `draftId` lets a child refer to a school that is not saved yet.
    schools: z.array(schoolSchema.extend({ draftId: z.string() })),
    children: z.array(childSchema),
  })
  .transform(({ displayName, name, schools, children }): NewHousehold => ({
    displayName,
    name: name || getDefaultHouseholdName(displayName),
    schools: schools.map((school) => ({ name: school.name, calendarFeedUrl: school.calendarFeedUrl })),
    children: children.map(({ schoolId, ...child }) => ({
      ...child,
      schoolIndex: schools.findIndex(({ draftId }) => draftId === schoolId),
    })),
  }));

export type SetupValues = z.input<typeof setupSchema>;

export function createSchoolDraft(): SetupValues["schools"][number] {
  return { draftId: createId(), name: "", calendarFeedUrl: "" };
}

export function createSetupValues(): SetupValues {
  const school = createSchoolDraft();
  return { displayName: "", name: "", schools: [school], children: [createChildValues([], school.draftId)] };
}
