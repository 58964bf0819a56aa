import {
  buildHousehold,
  buildHouseholdAsAdult,
  buildInvite,
  fill,
  INVITE_CODE,
  press,
  renderApp,
} from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";

const renderWithInvite = (overrides) =>
  renderApp({ database: { household: buildHousehold({ invites: [buildInvite(overrides)] }) } });

async function inviteHelper() {
  await press("Household", "Invite an adult", "Helper");
  await fill("Their email address", "jo@example.com");
  await press("Send invite");
}

test("an invite is sent with its role, and its code is shown", async () => {
  const { server } = await renderApp();

  await inviteHelper();

  await screen.findByText(INVITE_CODE);
  expect(server.getRequestBodies("POST /invites")).toEqual([{ email: "jo@example.com", role: "helper" }]);
});

test("an invite over the limit is refused with the limit", async () => {
  await renderApp({ arrange: ({ server }) => server.failRoute("POST /invites", 409, "member_limit_reached") });

  await inviteHelper();

  expect(await screen.findByText(/up to 5 adults/)).toBeOnTheScreen();
});

test("an expired invite can be sent again", async () => {
  await renderWithInvite({ status: "expired" });

  await press("Household", "jo@example.com", "Send again");

  expect(await screen.findByText(INVITE_CODE)).toBeOnTheScreen();
});

test("a cancelled invite leaves the list", async () => {
  await renderWithInvite();

  await press("Household", "jo@example.com", "Cancel invite", "Yes, cancel it");

  expect(await screen.findByText("2 of 5")).toBeOnTheScreen();
});

test("a removed member leaves the list", async () => {
  await renderApp();

  await press("Household", "Priya", "Remove from household", "Remove");

  expect(await screen.findByText("1 of 5")).toBeOnTheScreen();
});

test("a failed removal is explained in its dialog", async () => {
  await renderApp({ arrange: ({ server }) => server.failRoute("DELETE /members/:id") });

  await press("Household", "Priya", "Remove from household", "Remove");

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
});

test("ownership can be handed over", async () => {
  await renderApp();

  await press("Household", "Priya", "Make Priya the owner", "Hand over");

  expect(await screen.findByText("Only Priya can invite or remove people.")).toBeOnTheScreen();
});

test("a member who is not the owner has no controls for members or billing", async () => {
  await renderApp({ database: { household: buildHouseholdAsAdult() } });

  await press("Household");

  await screen.findByText("Priya (you)");
  expect(screen.queryAllByRole("button", { name: /^(Sam|Invite an adult|Manage subscription)/ })).toEqual([]);
});

test("a member who is removed loses the household's data on the phone", async () => {
  const { database, server, services } = await renderApp();
  await waitFor(() => expect(services.storage.joinValues()).toContain("Oakfield"));

  database.household = null;
  await act(() => server.publish("household"));

  await screen.findByText("Set up your household");
  await waitFor(() => expect(services.storage.joinValues()).not.toContain("Oakfield"));
});
