import type { Scenario } from "../scenario";
import { billingScenarios } from "./billing";
import { householdScenarios } from "./household";
import { onboardingScenarios } from "./onboarding";
import { planScenarios } from "./plan";
import { reviewScenarios } from "./review";
import { settingsScenarios } from "./settings";

export const scenarios: Scenario[] = [
  ...onboardingScenarios,
  ...planScenarios,
  ...reviewScenarios,
  ...householdScenarios,
  ...settingsScenarios,
  ...billingScenarios,
];
