import { randomUUID } from "node:crypto";

import type { NewHousehold } from "@bookbag/api";

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** A household with one child, Amy, in Year 3. */
export function buildHousehold(calendarFeedUrl?: string): NewHousehold {
  return {
    name: "The Taylors",
    displayName: "Sam",
    schools: [{ name: "Oakfield Primary School", calendarFeedUrl }],
    children: [{ firstName: "Amy", yearGroup: "Year 3", colour: "#1f6f6b", schoolIndex: 0 }],
  };
}
