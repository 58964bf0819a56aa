import { buildDemoItems } from "@bookbag/dev/src/demo/plan";
import { buildSource, buildSourceFile, findButton, linkMuseumItems, renderApp } from "@bookbag/dev/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getSession } from "../../session/session";

const pdf = buildSourceFile({ id: "itinerary", name: "Itinerary.pdf", contentType: "application/pdf" });

async function openSource(overrides = {}, items = linkMuseumItems(buildDemoItems())) {
  const app = await renderApp({ database: { sources: [buildSource(overrides)], items } });
  await app.user.press(await screen.findByRole("tab", { name: "Sources" }));
  await app.user.press(await findButton(/^Year 3 museum visit/));
  await screen.findByText("Dear parents and carers,");
  return app;
}

test("lists the items found in the letter", async () => {
  await openSource();

  expect(await findButton(/^Museum trip, Event/)).toBeVisible();
  expect(await findButton(/^Pay £12.50 for museum trip, Deadline/)).toBeVisible();
});

test("a tick made offline shows on the letter's item", async () => {
  const { user, services } = await openSource();
  await act(() => services.network.setOnline(false));

  await user.press(screen.getByRole("checkbox", { name: "Pay £12.50 for museum trip" }));

  expect(screen.getByRole("checkbox", { name: "Pay £12.50 for museum trip" })).toBeChecked();
});

test("View source on an item highlights its evidence", async () => {
  const items = linkMuseumItems(buildDemoItems()).filter(({ id }) => id === "museum-payment");
  const { user } = await renderApp({ database: { items } });
  await user.press(await findButton(/^Pay £12.50 for museum trip/));

  await user.press(await findButton("View source"));

  await screen.findByText("Dear parents and carers,");
  expect(screen.getByText("£12.50 on ParentPay by Friday 6th November")).toBeVisible();
});

test("Add an item creates an item on that source", async () => {
  const { user, database } = await openSource({ status: "empty" }, []);

  await user.press(await findButton("Add an item"));
  await user.paste(await screen.findByLabelText("Title"), "Find wellies");
  await user.press(screen.getByRole("checkbox", { name: "Amy" }));
  await user.press(await findButton("Add to plan"));

  await waitFor(() => expect(database.items).toMatchObject([{ title: "Find wellies", sourceId: "museum-letter" }]));
});

test("says why an attachment could not be read", async () => {
  await openSource({ files: [{ ...pdf, error: "password_protected" }] });

  expect(await findButton("Itinerary.pdf, Not read: it needs a password")).toBeVisible();
});

test("opens an attachment in the system's viewer", async () => {
  const { user, services } = await openSource({ files: [pdf] });

  await user.press(await findButton(/^Itinerary.pdf/));

  await waitFor(() => expect(services.files.previewedPaths).toEqual(["sources/museum-letter/itinerary.pdf"]));
});

test("a photo that has been seen opens offline after a restart", async () => {
  const { user, services, relaunch } = await openSource({ kind: "photo", files: [buildSourceFile()] });
  await waitFor(() => expect(services.files.listPaths()).toContain("sources/museum-letter/page-1.svg"));
  await waitFor(() => expect(services.storage.joinValues()).toContain("Year 3 museum visit"));
  await act(() => services.network.setOnline(false));
  await relaunch();

  await user.press(await screen.findByRole("tab", { name: "Sources" }));
  await user.press(await findButton(/^Year 3 museum visit/));
  await user.press(await findButton("View page 1"));

  expect(await screen.findByLabelText("Photo of page 1")).toBeVisible();
});

test("deleting a source keeps its items by default", async () => {
  const { user, database } = await openSource();

  await user.press(await findButton("Delete letter"));
  await user.press(await findButton("Delete"));

  expect(await screen.findByText("No letters yet")).toBeVisible();
  expect(database.items.filter(({ isDeleted }) => isDeleted)).toEqual([]);
});

test("deleting a source can remove its items too", async () => {
  const { user, database } = await openSource();

  await user.press(await findButton("Delete letter"));
  await fireEvent(screen.getByLabelText("Also remove its 2 items"), "valueChange", true);
  await user.press(await findButton("Delete"));

  await screen.findByText("No letters yet");
  expect(database.items.filter(({ isDeleted }) => isDeleted).map(({ id }) => id)).toEqual([
    "museum-payment",
    "museum-trip",
  ]);
});

test("a failed deletion is explained and keeps the source", async () => {
  const { user, server, services } = await openSource();
  server.failRoute("DELETE /sources/:id");

  await user.press(await findButton("Delete letter"));
  await user.press(await findButton("Delete"));

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeVisible();
  expect(services.files.listPaths()).toHaveLength(1);
});

test("a source that another member deletes leaves the screen and the phone", async () => {
  const { database, server, services } = await openSource();

  database.sources = [];
  await act(() => server.publish("sources"));

  expect(await screen.findByText("This letter was deleted")).toBeVisible();
  expect(services.files.listPaths()).toEqual([]);
});

test("signing out removes every cached letter and photo", async () => {
  const { services } = await openSource({ files: [buildSourceFile()] });
  await waitFor(() => expect(services.files.listPaths()).toHaveLength(2));

  await act(() => getSession(services).signOut());

  expect(services.files.listPaths()).toEqual([]);
});
