import { buildHousehold, buildHouseholdAsAdult, buildInvite } from "@bookbag/dev/src/demo/household";
import { findById, requireHousehold } from "@bookbag/dev/src/memory_server/route";

import type { Backend, Scenario } from "../scenario";

const addInvite = ({ database }: Backend) => requireHousehold(database).invites.push(buildInvite());

function breakFeed({ database }: Backend): void {
  Object.assign(findById(requireHousehold(database).schools, "riverside"), {
    feedStatus: "error",
    feedError: "not_found",
  });
}

export const householdScenarios: Scenario[] = [
  { name: "household-full", hasNarrowVariant: true, arrange: addInvite, act: ({ tap }) => tap("Household") },
  {
    name: "household-full-scrolled",
    hasNarrowVariant: true,
    act: async ({ tap, scrollTo }) => {
      await tap("Household");
      await scrollTo("Manage subscription");
    },
  },
  {
    name: "household-as-adult",
    arrange: ({ database }) => (database.household = buildHouseholdAsAdult()),
    act: ({ tap }) => tap("Household"),
  },
  { name: "household-feed-error", arrange: breakFeed, act: ({ tap }) => tap("Household") },
  {
    name: "household-year-rollover",
    arrange: ({ database }) =>
      (requireHousehold(database).yearRollover = [
        { childId: "amy", nextYearGroup: "Year 4" },
        { childId: "leo", nextYearGroup: "Year 9" },
      ]),
    act: ({ tap }) => tap("Household"),
  },
  {
    name: "household-offline",
    act: async ({ tap, goOffline }) => {
      await tap("Household");
      await goOffline();
    },
  },
  {
    name: "household-read-only",
    arrange: ({ database }) => (database.household = buildHousehold({ subscriptionState: "expired" })),
    act: ({ tap }) => tap("Just read my plan", "Household"),
  },
  { name: "member-full", hasNarrowVariant: true, act: ({ tap }) => tap("Household", "Priya") },
  { name: "member-remove", act: ({ tap }) => tap("Household", "Priya", "Remove from household") },
  { name: "invite-empty", hasNarrowVariant: true, act: ({ tap }) => tap("Household", "Invite an adult") },
  {
    name: "invite-error",
    arrange: ({ server }) => server.failRoute("POST /invites", 409, "member_limit_reached"),
    act: async ({ tap, fill }) => {
      await tap("Household", "Invite an adult");
      await fill("Their email address", "jo@example.com");
      await tap("Send invite");
    },
  },
  {
    name: "invite-sent",
    hasNarrowVariant: true,
    arrange: addInvite,
    act: ({ tap }) => tap("Household", "jo@example.com"),
  },
  { name: "child-editor-full", hasNarrowVariant: true, act: ({ tap }) => tap("Household", "Amy") },
  { name: "school-editor-empty", act: ({ tap }) => tap("Household", "Add a school") },
  { name: "school-editor-full", hasNarrowVariant: true, act: ({ tap }) => tap("Household", /Academy, Calendar/) },
  { name: "school-editor-feed-error", arrange: breakFeed, act: ({ tap }) => tap("Household", "Riverside Academy,") },
];
