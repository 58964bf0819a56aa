import { buildHouseholdAsAdult, buildInvite } from "@bookbag/dev/src/demo/household";
import { findById, requireHousehold } from "@bookbag/dev/src/memory_server/route";

import type { Backend, Scenario } from "../scenario";
import { changeHousehold, expireSubscription, tapInOrder, tapThenExpire, tapThenGoOffline } from "../steps";

const addInvite = ({ database }: Backend) => requireHousehold(database).invites.push(buildInvite());

function setFeedError({ database }: Backend): void {
  Object.assign(findById(requireHousehold(database).schools, "riverside"), {
    feedStatus: "error",
    feedError: "not_found",
  });
}

export const householdScenarios: Scenario[] = [
  { name: "household-full", hasNarrowVariant: true, arrange: addInvite, act: tapInOrder("Household") },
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
    act: tapInOrder("Household"),
  },
  { name: "household-feed-error", arrange: setFeedError, act: tapInOrder("Household") },
  {
    name: "household-year-rollover",
    arrange: ({ database }) =>
      (requireHousehold(database).yearRollover = [
        { childId: "amy", nextYearGroup: "Year 4" },
        { childId: "leo", nextYearGroup: "Year 9" },
      ]),
    act: tapInOrder("Household"),
  },
  {
    name: "household-offline",
    act: tapThenGoOffline("Household"),
  },
  {
    name: "household-read-only",
    arrange: expireSubscription,
    act: tapInOrder("Just read my plan", "Household"),
  },
  { name: "member-full", hasNarrowVariant: true, act: tapInOrder("Household", "Priya") },
  { name: "member-remove", act: tapInOrder("Household", "Priya", "Remove from household") },
  { name: "invite-empty", hasNarrowVariant: true, act: tapInOrder("Household", "Invite an adult") },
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
    act: tapInOrder("Household", "jo@example.com"),
  },
  { name: "child-editor-full", hasNarrowVariant: true, act: tapInOrder("Household", "Amy") },
  { name: "school-editor-empty", act: tapInOrder("Household", "Add a school") },
  { name: "school-editor-full", hasNarrowVariant: true, act: tapInOrder("Household", /Academy, Calendar/) },
  { name: "school-editor-feed-error", arrange: setFeedError, act: tapInOrder("Household", "Riverside Academy,") },
  {
    name: "school-editor-errors",
    async act({ tap, fill }) {
      await tap("Household", "Add a school");
      await fill("Calendar link", "our website");
      await tap("Save");
    },
  },
  { name: "child-editor-empty", act: tapInOrder("Household", "Add a child") },
  { name: "child-editor-offline", act: tapThenGoOffline("Household", "Amy") },
  {
    name: "child-editor-read-only",
    arrange: expireSubscription,
    act: tapInOrder("Just read my plan", "Household", "Amy"),
  },
  { name: "member-offline", act: tapThenGoOffline("Household", "Priya") },
  { name: "invite-offline", act: tapThenGoOffline("Household", "Invite an adult") },
  { name: "invite-read-only", act: tapThenExpire("Household", "Invite an adult") },
  {
    name: "invite-expired",
    arrange: changeHousehold({ invites: [buildInvite({ status: "expired" })] }),
    act: tapInOrder("Household", "jo@example.com"),
  },
];
