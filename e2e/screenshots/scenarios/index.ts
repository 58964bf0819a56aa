import type { Scenario } from "../scenario";
import { billingScenarios } from "./billing";
import { householdScenarios } from "./household";
import { onboardingScenarios } from "./onboarding";
import { settingsScenarios } from "./settings";

export const scenarios: Scenario[] = [
  ...onboardingScenarios,
  ...householdScenarios,
  ...settingsScenarios,
  ...billingScenarios,
];
