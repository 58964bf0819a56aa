import type { Scenario } from "../scenario";

const SETTINGS = ["Household", "Settings"];
const SYNC_ON = [...SETTINGS, "Calendar sync", "Family"];

export const deviceSettingsScenarios: Scenario[] = [
  { name: "settings-reminder-offsets", act: ({ tap }) => tap(...SETTINGS, "Remind me") },
  { name: "settings-calendar-choice", act: ({ tap }) => tap(...SETTINGS, "Calendar sync") },
  { name: "settings-calendar-on", hasNarrowVariant: true, act: ({ tap }) => tap(...SYNC_ON) },
  { name: "settings-calendar-turn-off", hasNarrowVariant: true, act: ({ tap }) => tap(...SYNC_ON, "Calendar sync") },
  {
    name: "settings-calendar-error",
    configureServices: ({ calendar }) => void (calendar.createEvent = () => Promise.reject(new Error("Save failed"))),
    act: ({ tap }) => tap(...SYNC_ON),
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
