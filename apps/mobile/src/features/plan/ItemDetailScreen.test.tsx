import { buildDeadlineFields, buildEventFields, buildEvidence, buildItem } from "@bookbag/dev/src/demo/plan";
import { findButton, renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";

const payment = buildItem({ title: "Pay for the trip", ...buildDeadlineFields("2026-11-06") });

/** Opens the first row of the plan. */
async function openItem(...items) {
  const app = await renderApp({ database: { items } });
  const [row] = await screen.findAllByRole("button", { name: new RegExp(`^${items[0].title},`) });
  await app.user.press(row);
  return app;
}

const waitForItems = (database, expected) => waitFor(() => expect(database.items).toMatchObject(expected));

test("it shows the item's facts and no empty field", async () => {
  await openItem(payment);

  expect(await screen.findByText("Deadline · 4 days left")).toBeVisible();
  for (const name of [
    "Due: Friday 6 November",
    "For: Amy",
    "School: Oakfield Primary",
    "Remind me: 2 days and 1 day before",
  ]) {
    expect(await findButton(name)).toBeVisible();
  }
  expect(screen.queryByText(/^(Where|Cost|Notes)$/)).toBeNull();
});

test("it quotes the letter", async () => {
  await openItem({ ...payment, sourceId: "letter", evidence: buildEvidence("Please pay\n", "by Friday") });

  expect(await screen.findByText("Please pay by Friday.")).toBeVisible();
});

test("“I’ll do it” assigns the item to the member", async () => {
  const { user, database } = await openItem(payment);

  await user.press(await findButton("Who’s doing it: I’ll do it"));

  expect(await findButton("Who’s doing it: You")).toBeVisible();
  await waitForItems(database, [{ assigneeId: "sam" }]);
});

test("a member sets their own reminders for the item", async () => {
  const { user, database } = await openItem(payment);

  await user.press(await findButton(/^Remind me/));
  await user.press(screen.getByRole("checkbox", { name: "2 days before" }));
  await user.press(screen.getByRole("checkbox", { name: "Same day" }));
  await user.press(await findButton("Save"));

  await waitForItems(database, [{ reminderOffsetDays: [1, 0] }]);
});

test("an overdue item stays on screen after it is marked done and leaves the plan", async () => {
  const { user, server } = await openItem({ ...payment, ...buildDeadlineFields("2026-10-30") });
  const planRequestCount = server.getRequestBodies("GET /plan").length;

  await user.press(await findButton("Mark as done"));
  await waitFor(() => expect(server.getRequestBodies("GET /plan").length).toBeGreaterThan(planRequestCount));

  expect(await screen.findByText("Deadline · Done by you")).toBeVisible();
});

test("an item that awaits review can be confirmed", async () => {
  const { user, database } = await openItem(buildItem({ isConfirmed: false }));

  await user.press(await findButton("Confirm"));

  await waitForItems(database, [{ state: "confirmed" }]);
});

test("an item that another member deletes says so", async () => {
  const { database, server } = await openItem(payment);

  database.items = [{ ...payment, isDeleted: true }];
  await act(() => server.publish("plan"));

  expect(await screen.findByText("No longer in the plan")).toBeVisible();
});

test.each([
  ["Delete just this one", [true, false]],
  ["Delete all 2", [true, true]],
])("in a series: %s", async (choice, expected) => {
  const buildLesson = (day) =>
    buildItem({ id: day, title: "Swimming", seriesId: "swimming", ...buildEventFields(day) });
  const { user, database } = await openItem(buildLesson("2026-11-03"), buildLesson("2026-11-10"));

  await user.press(await findButton("Delete"));
  await user.press(await findButton(choice));

  await waitForItems(
    database,
    expected.map((isDeleted) => ({ isDeleted })),
  );
});

test("an event that needs no preparation can be given a reminder", async () => {
  const { user, database } = await openItem(buildItem({ title: "Concert", ...buildEventFields("2026-11-10") }));

  await user.press(await findButton("Remind me: Off"));
  await user.press(await screen.findByRole("checkbox", { name: "1 day before" }));
  await user.press(await findButton("Save"));

  await waitForItems(database, [{ reminderOffsetDays: [1] }]);
});

test("a cancelled item can be put back on", async () => {
  const { user, database } = await openItem({ ...payment, isCancelled: true, state: "cancelled" });

  await user.press(await findButton("It’s back on"));

  await waitForItems(database, [{ state: "confirmed" }]);
});
