import type { Database } from "../memory_server/database";
import { buildHousehold, DEMO_NOW } from "./household";
import { buildDemoPlan, DEMO_HOLIDAYS } from "./plan";
import { buildDemoSources, linkMuseumItems } from "./sources";

export function buildDatabase(overrides: Partial<Database> = {}): Database {
  return {
    now: new Date(DEMO_NOW),
    providers: { apple: true, google: true },
    account: {
      userId: "user-sam",
      email: "sam@example.com",
      addresses: ["sam@example.com"],
      suggestedName: null,
      householdId: null,
    },
    household: buildHousehold(),

    items: linkMuseumItems(buildDemoPlan()),
    holidays: DEMO_HOLIDAYS,

    sources: buildDemoSources(),
    questions: [],
    reminders: { delivery: "push", notifications: [] },
    ...overrides,
  };
}
