import type { Scenario } from "../scenario";
import { SETTINGS, tapInOrder } from "../steps";

const SYNC_ON = [...SETTINGS, "Calendar sync", "Family"];

export const deviceSettingsScenarios: Scenario[] = [
  { name: "settings-reminder-offsets", act: tapInOrder(...SETTINGS, "Remind me") },
  { name: "settings-calendar-choice", act: tapInOrder(...SETTINGS, "Calendar sync") },
  { name: "settings-calendar-on", hasNarrowVariant: true, act: tapInOrder(...SYNC_ON) },
  { name: "settings-calendar-turn-off", hasNarrowVariant: true, act: tapInOrder(...SYNC_ON, "Calendar sync") },
  {
    name: "settings-calendar-error",
    configureServices: ({ calendar }) => void (calendar.createEvent = () => Promise.reject(new Error("Save failed"))),
    act: tapInOrder(...SYNC_ON),
  },
  {
    name: "settings-permissions-denied",
    hasNarrowVariant: true,
    configureServices: ({ calendar, push }) => {
      calendar.permission = "denied";
      push.permission = "denied";
    },
    act: async ({ tap, scrollTo }) => {
      await tap(...SETTINGS);
      await scrollTo("Reminders are off");
    },
  },
];
