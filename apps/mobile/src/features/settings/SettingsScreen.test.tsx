import {
  buildHousehold,
  buildHouseholdAsAdult,
  buildMember,
  EMAIL_CODE,
  fill,
  press,
  renderApp,
} from "@bookbag/dev/testing";
import { screen, waitFor } from "@testing-library/react-native";

async function openSettings(options) {
  const app = await renderApp(options);
  await press("Household", "Settings");
  return app;
}

const findRow = (name) => screen.findByRole("button", { name });

test("the display name can be changed", async () => {
  await openSettings();
  await press("Your name");
  await fill("Your name", "Samira");

  await press("Save");

  expect(await findRow("Your name: Samira")).toBeOnTheScreen();
});

test.each([
  ["Region", "Scotland", { region: "scotland" }],
  ["Time zone", "Dublin", { timeZone: "Europe/Dublin" }],
])("%s can be changed to %s", async (label, choice, expectedBody) => {
  const { server } = await openSettings();

  await press(label, choice);

  await findRow(`${label}: ${choice}`);
  expect(server.getRequestBodies("PATCH /household")).toEqual([expectedBody]);
});

test("only the owner can change or delete the household", async () => {
  await openSettings({ database: { household: buildHouseholdAsAdult() } });

  await screen.findByText("Only Sam can change these.");

  expect(screen.queryAllByRole("button", { name: /^(Region|Time zone|Household name|Delete household)/ })).toEqual([]);
});

test("a sending address is added with its code", async () => {
  await openSettings();
  await press("Forward from");
  await fill("Add another address", "sam@work.example");
  await press("Send a code");

  await fill("6-digit code", EMAIL_CODE);

  expect(await findRow("Remove sam@work.example")).toBeOnTheScreen();
});

test("a sending address can be removed", async () => {
  await openSettings({ arrange: ({ database }) => database.account.addresses.push("sam@work.example") });

  await press("Forward from", "Remove sam@work.example", "Remove");

  await waitFor(() => expect(screen.queryByText("sam@work.example")).toBeNull());
});

test.each([
  ["Export the plan", "bookbag-plan.ics", /^BEGIN:VCALENDAR/],
  ["Export everything", "bookbag-household.json", /^\{"household"/],
])("%s shares the server's text as %s", async (label, name, content) => {
  const { services } = await openSettings();

  await press(label);

  await waitFor(() =>
    expect(services.sharing.sharedFile).toMatchObject({ name, content: expect.stringMatching(content) }),
  );
});

test.each([
  ["leaving", buildHouseholdAsAdult(), ["Leave household", "Leave"], "DELETE /household/membership"],
  ["deleting the household", buildHousehold(), ["Delete household", "Delete everything"], "DELETE /household"],
])("%s leads to setup", async (_, household, labels, route) => {
  const { server } = await openSettings({ database: { household } });

  await press(...labels);

  await screen.findByText("Set up your household");
  expect(server.getRequestBodies(route)).toHaveLength(1);
});

test("an owner with other members must hand over before deleting their account", async () => {
  await openSettings();

  await press("Delete account", "Choose a new owner");

  expect(await screen.findByRole("tab", { name: "Household" })).toBeSelected();
});

test("deleting an account signs out", async () => {
  const { server } = await openSettings({ database: { household: buildHousehold({ members: [buildMember()] }) } });

  await press("Delete account", "Delete my account");

  await screen.findByText("Continue with email");
  expect(server.getRequestBodies("DELETE /me")).toHaveLength(1);
});
