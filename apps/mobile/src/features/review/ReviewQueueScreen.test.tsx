import { buildDemoPlan, buildEventFields, buildItem, buildReviewFields } from "@bookbag/dev/src/demo/plan";
import { buildSource, findButton, renderApp } from "@bookbag/dev/testing";
import { screen, waitFor } from "@testing-library/react-native";

const buildUnsureItem = (id, overrides = {}) =>
  buildItem({ id, title: id, ...buildEventFields("2026-11-10"), ...buildReviewFields("low_confidence"), ...overrides });

async function openQueue(items) {
  const app = await renderApp({ database: { items } });
  await app.user.press(await findButton(/^Needs review/));
  const waitForItem = (id, expected) =>
    waitFor(() => expect(app.database.items.find((item) => item.id === id)).toMatchObject(expected));
  return { ...app, waitForItem };
}

test("acceptance check 5: accepting an item with confidence 0.6 confirms it and lowers the banner's count", async () => {
  const { user, waitForItem } = await openQueue([
    buildUnsureItem("Disco", { confidence: 0.6 }),
    buildUnsureItem("Fair"),
  ]);

  await user.press(await findButton("Accept: Disco"));
  await user.press(await findButton("Back"));

  await waitForItem("Disco", { state: "confirmed" });
  expect(await findButton("Needs review · 1")).toBeVisible();
});

test("the chosen day becomes the item's day", async () => {
  const { user, waitForItem } = await openQueue(buildDemoPlan());

  await user.press(await screen.findByRole("radio", { name: "Thu 19 Nov" }));
  await user.press(await findButton("Accept: Geography field trip"));

  await waitForItem("field-trip", {
    state: "confirmed",
    startAt: "2026-11-19T00:00:00.000Z",
    endAt: "2026-11-20T00:00:00.000Z",
  });
});

test("an item for no child is accepted only once a child is chosen", async () => {
  const { user, waitForItem } = await openQueue([buildUnsureItem("Disco", { childIds: [], schoolId: null })]);
  expect(await findButton("Accept: Disco")).toBeDisabled();

  await user.press(screen.getByRole("checkbox", { name: "Leo" }));
  await user.press(await findButton("Accept: Disco"));

  await waitForItem("Disco", { state: "confirmed", childIds: ["leo"], schoolId: "riverside" });
});

const buildItemWithSuggestedChild = () =>
  buildUnsureItem("Disco", { ...buildReviewFields("unknown_child"), childIds: ["amy"], schoolId: "oakfield" });

test("a suggested child is accepted with one tap", async () => {
  const { user, waitForItem } = await openQueue([buildItemWithSuggestedChild()]);
  expect(await screen.findByRole("checkbox", { name: "Amy" })).toBeChecked();

  await user.press(await findButton("Accept: Disco"));

  await waitForItem("Disco", { state: "confirmed", childIds: ["amy"] });
});

test("a suggested child can be replaced on the card", async () => {
  const { user, waitForItem } = await openQueue([buildItemWithSuggestedChild()]);

  await user.press(await screen.findByRole("checkbox", { name: "Amy" }));
  await user.press(screen.getByRole("checkbox", { name: "Leo" }));
  await user.press(await findButton("Accept: Disco"));

  await waitForItem("Disco", { state: "confirmed", childIds: ["leo"], schoolId: "riverside" });
});

test("a move shows the old and the new date, and accepting it moves the item", async () => {
  const { user, waitForItem } = await openQueue(buildDemoPlan());
  expect(await screen.findByLabelText("Was Fri 20 Nov")).toBeVisible();
  expect(screen.getByText("Fri 27 Nov, 9:15am")).toBeVisible();

  await user.press(await findButton("Move it: Class assembly has moved"));

  await waitForItem("assembly", { startAt: "2026-11-27T09:15:00.000Z", hasOpenProposal: false });
});

test("accepting a cancellation strikes the item out of the plan", async () => {
  const disco = buildItem({ id: "disco", title: "Disco", ...buildEventFields("2026-11-10"), hasOpenProposal: true });
  const { user } = await openQueue([
    disco,
    buildUnsureItem("proposal", { proposal: { kind: "cancel", targetItemId: disco.id } }),
  ]);

  await user.press(await findButton("Cancel it: Disco is cancelled"));
  await user.press(await findButton("Back to the plan"));

  expect(await findButton(/^Disco,.*Cancelled$/)).toBeVisible();
});

test("other year groups fold into one row, and are discarded together", async () => {
  const { user, waitForItem } = await openQueue(buildDemoPlan());
  expect(await screen.findByText("3 items for Year 1 and Year 6")).toBeVisible();
  expect(screen.queryByText("Bikeability")).toBeNull();

  await user.press(await findButton("Discard all"));

  for (const id of ["phonics", "sats-meeting", "bikeability"]) await waitForItem(id, { isDeleted: true });
});

test("one answer settles a series", async () => {
  const lessons = ["First", "Second"].map((id) => buildUnsureItem(id, { title: "Swimming", seriesId: "swimming" }));
  const { user, waitForItem } = await openQueue(lessons);

  await user.press(await findButton("Accept: Swimming"));

  for (const { id } of lessons) await waitForItem(id, { state: "confirmed" });
});

test("Undo returns an accepted item to the queue", async () => {
  const { user } = await openQueue([buildUnsureItem("Disco")]);
  await user.press(await findButton("Accept: Disco"));
  await screen.findByText("All caught up");

  await user.press(await findButton("Undo"));

  expect(await findButton("Accept: Disco")).toBeVisible();
});

test("saving an edit also accepts the item", async () => {
  const { user, waitForItem } = await openQueue([buildUnsureItem("Disco")]);
  await user.press(await findButton("Edit: Disco"));

  await user.paste(screen.getByLabelText("Title"), "Winter disco");
  await user.press(await findButton("Save and accept"));

  await waitForItem("Disco", { state: "confirmed", title: "Winter disco" });
});

test("a series counts once on the banner", async () => {
  const lessons = ["First", "Second"].map((id) => buildUnsureItem(id, { seriesId: "swimming" }));

  await renderApp({ database: { items: [...lessons, buildUnsureItem("Disco")] } });

  expect(await findButton("Needs review · 2")).toBeVisible();
});

test("a series' card gives its first and last dates", async () => {
  const days = ["2026-11-10", "2026-11-17", "2026-11-24"];

  await openQueue(days.map((day) => buildUnsureItem(day, { seriesId: "swimming", ...buildEventFields(day) })));

  expect(await screen.findByText("3 dates, from Tue 10 Nov until Tue 24 Nov")).toBeVisible();
});

test("saving a series unchanged accepts every date", async () => {
  const lessons = ["First", "Second"].map((id) => buildUnsureItem(id, { title: "Swimming", seriesId: "swimming" }));
  const { user, waitForItem } = await openQueue(lessons);
  await user.press(await findButton("Edit: Swimming"));

  await user.press(await findButton("Save and accept"));

  for (const { id } of lessons) await waitForItem(id, { state: "confirmed" });
});

test("year groups are listed in numeric order", async () => {
  const labels = ["Year 11", "Year 5"];

  await openQueue(labels.map((label) => buildUnsureItem(label, buildReviewFields("other_year_group", [], label))));

  expect(await screen.findByText("2 items for Year 5 and Year 11")).toBeVisible();
});

test("a card opens its letter", async () => {
  const source = buildSource();
  const items = [buildUnsureItem("Disco", { sourceId: source.id })];
  const { user } = await renderApp({ database: { items, sources: [source] } });
  await user.press(await findButton(/^Needs review/));

  await user.press(await findButton("View source: Disco"));

  expect(await screen.findByText("Dear parents and carers,")).toBeVisible();
});

test("Undo returns a moved item to its old date", async () => {
  const { user, waitForItem } = await openQueue(buildDemoPlan());
  await user.press(await findButton("Move it: Class assembly has moved"));
  await waitForItem("assembly", { startAt: "2026-11-27T09:15:00.000Z" });

  await user.press(await findButton("Undo"));

  await waitForItem("assembly", { startAt: "2026-11-20T00:00:00.000Z" });
});
