import type { Scenario } from "../scenario";
import { householdScenarios } from "./household";

export const scenarios: Scenario[] = [...householdScenarios];
