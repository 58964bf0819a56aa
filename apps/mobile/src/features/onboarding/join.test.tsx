import {
  buildHousehold,
  buildHouseholdAsAdult,
  buildMember,
  fill,
  INVITE_CODE,
  press,
  renderApp,
} from "@bookbag/dev/testing";
import { act, screen } from "@testing-library/react-native";

import { parseInviteLink } from "./pendingInvite";

const INVITE_LINK = `bookbag://invite?code=${INVITE_CODE}&email=jo%2Bschool%40example.com`;

async function enterCode(code) {
  await press("I have an invite code");
  await fill("Invite code", code);
  await fill("Your name", "Jo");
  await press("Join household");
}

test.each(["bookbag://expo-sharing", "bookbag://invite", "https://example.com/invite?code=ABC234"])(
  "%s is not an invite",
  (url) => {
    expect(parseInviteLink(url)).toBeNull();
  },
);

test("a code typed in lower case with a space leads to the plan", async () => {
  await renderApp({ database: { household: null } });

  await enterCode("k7m p4x");

  expect(await screen.findByRole("tab", { name: "Plan" })).toBeSelected();
});

test("a refused code asks for the invited address and sends it", async () => {
  const { server } = await renderApp({ database: { household: null } });
  await enterCode("ABC234");

  await fill("Address the invite was sent to", "jo@example.com");
  await press("Join household");

  expect(server.getRequestBodies("POST /invites/accept").map(({ invitedEmail }) => invitedEmail)).toEqual([
    undefined,
    "jo@example.com",
  ]);
});

test("an invite to an expired household says that the code stays valid", async () => {
  await renderApp({
    database: { household: null },
    arrange: ({ server }) => server.failRoute("POST /invites/accept", 402, "subscription_required"),
  });

  await enterCode(INVITE_CODE);

  expect(await screen.findByText(/will work once its owner subscribes/)).toBeOnTheScreen();
});

test("a link opened before sign-in supplies the code and the address afterwards", async () => {
  const { services, server } = await renderApp({ isSignedIn: false, database: { household: null } });
  await screen.findByText("Continue with email");
  await act(() => services.links.emit(INVITE_LINK));
  await press("Continue with Apple");
  await screen.findByText("Join a household");

  await fill("Your name", "Jo");
  await press("Join household");

  await screen.findByRole("tab", { name: "Plan" });
  expect(server.getRequestBodies("POST /invites/accept")).toEqual([
    { code: INVITE_CODE, displayName: "Jo", invitedEmail: "jo+school@example.com" },
  ]);
});

describe("someone in another household", () => {
  async function acceptInviteFrom(household) {
    const { services, server } = await renderApp({ database: { household } });
    const restoreRoute = server.failRoute("POST /invites/accept", 409, "already_member");
    await screen.findByRole("tab", { name: "Plan" });
    await act(() => services.links.emit(INVITE_LINK));
    await press("Join household");
    await screen.findByText(/only one household at a time/);
    restoreRoute();
  }

  test.each([
    ["an adult is offered leaving", buildHouseholdAsAdult(), "Leave The Taylors?"],
    ["a sole owner is offered deleting", buildHousehold({ members: [buildMember()] }), "Delete The Taylors?"],
    ["an owner with others is asked to hand over", buildHousehold(), "Hand over first"],
  ])("who is %s", async (_, household, expectedTitle) => {
    await acceptInviteFrom(household);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("still has the code after leaving", async () => {
    await acceptInviteFrom(buildHouseholdAsAdult());

    await press("Leave");

    await screen.findByText("Set up your household", { includeHiddenElements: true });
    expect(await screen.findByDisplayValue(INVITE_CODE)).toBeOnTheScreen();
  });
});
