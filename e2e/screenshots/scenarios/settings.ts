import type { Scenario } from "../scenario";
import { expireSubscription, SETTINGS, tapInOrder, tapThenGoOffline } from "../steps";

export const settingsScenarios: Scenario[] = [
  { name: "settings-full", hasNarrowVariant: true, act: tapInOrder(...SETTINGS) },
  {
    name: "settings-full-scrolled",
    act: async ({ tap, scrollTo }) => {
      await tap(...SETTINGS);
      await scrollTo("Delete account");
    },
  },
  { name: "settings-name", act: tapInOrder(...SETTINGS, "Your name") },
  { name: "settings-time-zone", act: tapInOrder(...SETTINGS, "Time zone") },
  { name: "settings-delete-household", hasNarrowVariant: true, act: tapInOrder(...SETTINGS, "Delete household") },
  {
    name: "sending-addresses-full",
    hasNarrowVariant: true,
    arrange: ({ database }) => database.account.addresses.push("sam.taylor@work.example"),
    act: tapInOrder(...SETTINGS, "Forward from"),
  },
  {
    name: "sending-addresses-loading",
    arrange: ({ server }) => server.stallRoute("GET /me"),
    act: tapInOrder(...SETTINGS, "Forward from"),
  },
  {
    name: "sending-addresses-error",
    arrange: ({ server }) => server.failRoute("GET /me"),
    act: tapInOrder(...SETTINGS, "Forward from"),
  },
  {
    name: "crash-error",
    arrange: ({ server, database }) =>
      server.override("GET /household", () => ({ ...database.household, members: [] })),
    act: ({ waitForText }) => waitForText("Back to Bookbag"),
  },
  { name: "settings-offline", act: tapThenGoOffline(...SETTINGS) },
  { name: "settings-read-only", arrange: expireSubscription, act: tapInOrder("Just read my plan", ...SETTINGS) },
  { name: "sending-addresses-offline", act: tapThenGoOffline(...SETTINGS, "Forward from") },
];
