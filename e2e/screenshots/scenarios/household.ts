import type { Scenario } from "../scenario";

export const householdScenarios: Scenario[] = [
  { name: "household-full", hasNarrowVariant: true, act: ({ tap }) => tap("Plan") },
];
