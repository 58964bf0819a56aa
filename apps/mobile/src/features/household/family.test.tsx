import { buildHousehold, fill, press, renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";

const findRow = (name) => screen.findByRole("button", { name });

test("a new child appears in the list", async () => {
  await renderApp();
  await press("Household", "Add a child");
  await fill("First name", "Noor");

  await press("Year group", "Reception", "School:", "Riverside Academy", "Save");

  expect(await findRow("Noor, Reception · Riverside Academy")).toBeOnTheScreen();
});

test("an edited child keeps the fields that were not changed", async () => {
  const { server } = await renderApp();
  await press("Household", "Amy");
  await fill("Class", "Oak");

  await press("Save");

  await findRow(/^Amy, Year 3 · Oak/);
  expect(server.getRequestBodies("PUT /children/:id")).toEqual([
    { firstName: "Amy", yearGroup: "Year 3", className: "Oak", colour: "#1f6f6b", schoolId: "oakfield" },
  ]);
});

test("a removed child leaves the list", async () => {
  await renderApp();

  await press("Household", "Amy", "Remove Amy", "Remove");

  await findRow(/^Leo, Year 8/);
  expect(screen.queryByText("Amy")).toBeNull();
});

test("leaving a changed form asks first", async () => {
  await renderApp();
  await press("Household", "Amy");
  await fill("First name", "Amelia");

  await press("Back", "Keep editing");

  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Amelia");
});

test("a school with children says why it cannot be removed", async () => {
  await renderApp();

  await press("Household", "Oakfield Primary");

  expect(await screen.findByText("To remove this school, first move Amy to another one.")).toBeOnTheScreen();
});

test("a school without children can be removed", async () => {
  const { database } = await renderApp({ database: { household: buildHousehold({ children: [] }) } });

  await press("Household", "Oakfield Primary", "Remove Oakfield Primary", "Remove");

  await waitFor(() => expect(database.household.schools.map(({ id }) => id)).toEqual(["riverside"]));
});

test("a calendar check shows its result when it arrives", async () => {
  const { database, server } = await renderApp();
  await press("Household", "Riverside Academy", "Calendar linked");
  await screen.findByText("Checking the calendar…");

  Object.assign(database.household.schools[1], { isFeedPending: false, feedError: "not_a_calendar" });
  await act(() => server.publish("household"));

  expect(await screen.findByText(/a web page, not a calendar/)).toBeOnTheScreen();
});

test("a failing calendar has a banner", async () => {
  await renderApp({ arrange: ({ database }) => (database.household.schools[1].feedStatus = "error") });

  await press("Household");

  expect(await screen.findByText("Riverside Academy’s calendar isn’t updating")).toBeOnTheScreen();
});

test.each([
  ["Move up", true],
  ["No thanks", false],
])("%s answers the offer to move up a year", async (label, accept) => {
  const household = buildHousehold({ yearRollover: [{ childId: "amy", nextYearGroup: "Year 4" }] });
  const { server } = await renderApp({ database: { household } });

  await press("Household", label);

  await waitFor(() => expect(screen.queryByText("Move everyone up a year?")).toBeNull());
  expect(server.getRequestBodies("POST /household/year-rollover")).toEqual([{ accept }]);
});
