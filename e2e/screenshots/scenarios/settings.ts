import type { Scenario } from "../scenario";

const SETTINGS = ["Household", "Settings"];

export const settingsScenarios: Scenario[] = [
  { name: "settings-full", hasNarrowVariant: true, act: ({ tap }) => tap(...SETTINGS) },
  {
    name: "settings-full-scrolled",
    act: async ({ tap, scrollTo }) => {
      await tap(...SETTINGS);
      await scrollTo("Delete account");
    },
  },
  { name: "settings-name", act: ({ tap }) => tap(...SETTINGS, "Your name") },
  { name: "settings-time-zone", act: ({ tap }) => tap(...SETTINGS, "Time zone") },
  { name: "settings-delete-household", hasNarrowVariant: true, act: ({ tap }) => tap(...SETTINGS, "Delete household") },
  {
    name: "sending-addresses-full",
    hasNarrowVariant: true,
    arrange: ({ database }) => database.account.addresses.push("sam.taylor@work.example"),
    act: ({ tap }) => tap(...SETTINGS, "Forward from"),
  },
  {
    name: "sending-addresses-loading",
    arrange: ({ server }) => server.stallRoute("GET /me"),
    act: ({ tap }) => tap(...SETTINGS, "Forward from"),
  },
  {
    name: "sending-addresses-error",
    arrange: ({ server }) => server.failRoute("GET /me"),
    act: ({ tap }) => tap(...SETTINGS, "Forward from"),
  },
  {
    name: "crash-error",
    arrange: ({ server, database }) =>
      server.override("GET /household", () => ({ ...database.household, members: [] })),
    act: ({ waitForText }) => waitForText("Back to Bookbag"),
  },
];
