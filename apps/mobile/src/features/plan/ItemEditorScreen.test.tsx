import { buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { findButton, renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";

const buildLesson = (day, seriesId = null) =>
  buildItem({ id: day, title: "Swimming", seriesId, ...buildEventFields(day, { startTime: "14:00" }) });

async function openNewItem() {
  const app = await renderApp({ database: { items: [buildItem()] } });
  await screen.findByRole("checkbox");
  await app.user.press(await findButton("Add"));
  await app.user.press(await findButton(/^Add by hand/));
  return app;
}

async function openEditor(items) {
  const app = await renderApp({ database: { items } });
  await app.user.press((await screen.findAllByRole("button", { name: /^Swimming,/ }))[0]);
  await app.user.press(await findButton("Edit"));
  return app;
}

async function pickTime(user, time) {
  await user.press(await findButton(/^Starts:/));
  await user.paste(screen.getByLabelText("HH:MM"), time);
  await user.press(await findButton("Done"));
}

test("an item added by hand offline shows at once and is sent on reconnection", async () => {
  const { user, services, database } = await openNewItem();
  await act(() => services.network.setOnline(false));

  await user.paste(screen.getByLabelText("Title"), " Rugby match ");
  await user.press(screen.getByRole("checkbox", { name: "Leo" }));
  await user.press(await findButton("Add to plan"));

  expect(await findButton("Rugby match, Event, Leo, Riverside")).toBeVisible();
  await act(() => services.network.setOnline(true));
  await waitFor(() =>
    expect(database.items[1]).toMatchObject({ title: "Rugby match", childIds: ["leo"], schoolId: "riverside" }),
  );
});

test("missing values are named beside their fields", async () => {
  const { user } = await openNewItem();

  await user.press(await findButton("Add to plan"));

  expect(await screen.findByText("Give it a title.")).toBeVisible();
  expect(screen.getByText("Choose who it’s for.")).toBeVisible();
});

test("typed text is not lost without a question", async () => {
  const { user } = await openNewItem();
  await user.paste(screen.getByLabelText("Title"), "Rugby match");

  await user.press(await findButton("Close"));
  await user.press(await findButton("Keep editing"));

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Rugby match");
});

test("discarding closes the editor", async () => {
  const { user } = await openNewItem();
  await user.paste(screen.getByLabelText("Title"), "Rugby match");

  await user.press(await findButton("Close"));
  await user.press(await findButton("Discard"));

  expect(screen.queryByLabelText("Title")).toBeNull();
});

test("an edit keeps another member's change to a different field", async () => {
  const lesson = buildLesson("2026-11-03");
  const { user, database, server } = await openEditor([lesson]);
  database.items = [{ ...lesson, title: "Swimming gala" }];
  await act(() => server.publish("plan"));

  await pickTime(user, "10:30");
  await user.press(await findButton("Save"));

  await waitFor(() =>
    expect(database.items).toMatchObject([{ title: "Swimming gala", startAt: "2026-11-03T10:30:00.000Z" }]),
  );
});

test("a new time for a whole series keeps each item's day", async () => {
  const { user, database } = await openEditor([
    buildLesson("2026-11-03", "swimming"),
    buildLesson("2026-11-10", "swimming"),
  ]);

  await pickTime(user, "10:30");
  await user.press(await findButton("Save"));
  await user.press(await findButton("Change all 2"));

  await waitFor(() =>
    expect(database.items).toMatchObject([
      { startAt: "2026-11-03T10:30:00.000Z" },
      { startAt: "2026-11-10T10:30:00.000Z" },
    ]),
  );
});

test("a new item starts with the child that the plan is filtered by", async () => {
  const { user } = await renderApp({ database: { items: [buildItem()] } });
  await user.press(await screen.findByRole("radio", { name: "Leo" }));

  await user.press(await findButton("Add"));
  await user.press(await findButton(/^Add by hand/));

  expect(await screen.findByRole("checkbox", { name: "Leo" })).toBeChecked();
});
