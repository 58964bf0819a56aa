import type { Backend, Scenario, ScenarioContext } from "../scenario";
import { tapInOrder } from "../steps";

const removeHousehold = ({ database }: Backend) => (database.household = null);

async function requestCode({ tap, fill }: ScenarioContext): Promise<void> {
  await tap("Continue with email");
  await fill("Email address", "sam@example.com");
  await tap("Send me a code");
}

async function fillSetup({ tap, fill }: ScenarioContext): Promise<void> {
  await fill("Your name", "Sam");
  await fill("First name", "Amy");
  await tap("Year group", "Year 3");
  await fill("School name", "Oakfield Primary");
}

export const onboardingScenarios: Scenario[] = [
  {
    name: "welcome-full",
    isSignedIn: false,
    hasNarrowVariant: true,
    act: ({ waitForText }) => waitForText("Continue with Apple"),
  },
  {
    name: "welcome-invited",
    isSignedIn: false,
    arrange: ({ database }) => (database.providers = { apple: false, google: false }),
    act: ({ page }) => page.evaluate(() => fakeServices.links.emit("bookbag://invite?code=K7MP4X")),
  },
  {
    name: "sign-in-email-error",
    isSignedIn: false,
    arrange: ({ server }) => server.failRoute("POST /auth/email", 503, "unavailable"),
    act: requestCode,
  },
  { name: "sign-in-code-empty", isSignedIn: false, hasNarrowVariant: true, act: requestCode },
  {
    name: "sign-in-code-error",
    isSignedIn: false,
    act: async (context) => {
      await requestCode(context);
      await context.fill("6-digit code", "408215");
    },
  },
  { name: "launch-loading", arrange: ({ server }) => server.stallRoute("GET /household") },
  { name: "launch-error", arrange: ({ server }) => server.failRoute("GET /household") },
  { name: "setup-empty", hasNarrowVariant: true, arrange: removeHousehold },
  { name: "setup-error", arrange: removeHousehold, act: tapInOrder("Start 7-day") },
  { name: "setup-year-group", hasNarrowVariant: true, arrange: removeHousehold, act: tapInOrder("Year group") },
  {
    name: "setup-full",
    arrange: removeHousehold,
    act: async (context) => {
      await fillSetup(context);
      await context.scrollTo("Delete account");
    },
  },
  {
    name: "forwarding-address-first-visit",
    hasNarrowVariant: true,
    arrange: removeHousehold,
    act: async (context) => {
      await fillSetup(context);
      await context.tap("Start 7-day");
      await context.waitForText("Your forwarding address");
    },
  },
  { name: "forwarding-address-copied", act: tapInOrder("Household", "Forwarding address", "Copy address") },
  { name: "join-empty", hasNarrowVariant: true, arrange: removeHousehold, act: tapInOrder("I have an invite") },
  {
    name: "join-error",
    arrange: removeHousehold,
    act: async ({ tap, fill }) => {
      await tap("I have an invite");
      await fill("Invite code", "ABC234");
      await fill("Your name", "Jo");
      await tap("Join household");
    },
  },
  {
    name: "join-already-member",
    arrange: ({ server }) => server.failRoute("POST /invites/accept", 409, "already_member"),
    act: async ({ tap, fill }) => {
      await tap("Household", "Settings", "Join another");
      await fill("Invite code", "K7MP4X");
      await tap("Join household");
    },
  },
  {
    name: "welcome-session-expired",
    arrange: ({ server }) => server.failRoute("POST /auth/refresh", 401, "unauthenticated"),
    act: ({ waitForText }) => waitForText("Please sign in again"),
  },
  { name: "sign-in-email-empty", isSignedIn: false, hasNarrowVariant: true, act: tapInOrder("Continue with email") },
  {
    name: "setup-offline",
    arrange: removeHousehold,
    async act(context) {
      await fillSetup(context);
      await context.goOffline();
      await context.tap("Start 7-day");
    },
  },
];
