import type { Scenario } from "../scenario";
import { askScenarios } from "./ask";
import { billingScenarios } from "./billing";
import { captureScenarios } from "./capture";
import { deviceSettingsScenarios } from "./deviceSettings";
import { householdScenarios } from "./household";
import { onboardingScenarios } from "./onboarding";
import { planScenarios } from "./plan";
import { reviewScenarios } from "./review";
import { settingsScenarios } from "./settings";
import { sourceScenarios } from "./sources";

export const scenarios: Scenario[] = [
  ...onboardingScenarios,
  ...planScenarios,
  ...reviewScenarios,
  ...sourceScenarios,
  ...captureScenarios,
  ...askScenarios,
  ...householdScenarios,
  ...settingsScenarios,
  ...deviceSettingsScenarios,
  ...billingScenarios,
];
