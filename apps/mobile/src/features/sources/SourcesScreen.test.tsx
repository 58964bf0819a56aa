import { buildHousehold, buildSource, findButton, renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";

async function openSources(options?) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole("tab", { name: "Sources" }));
  return app;
}

test.each([
  { status: "queued", label: "Waiting to be read" },
  { status: "processing", label: "Reading…" },
  { status: "done", label: "Done · 2 items" },
  { status: "empty", label: "No items found" },
  { status: "failed", label: "Couldn’t be read" },
])("a $status source says $label", async ({ status, label }) => {
  await openSources({ database: { sources: [buildSource({ status, itemCount: 2 })] } });

  expect(await findButton(`Year 3 museum visit, Forwarded by Sam · 28 Oct, ${label}`)).toBeVisible();
});

test("a queued source of a read-only household is waiting for a subscription", async () => {
  const { database, server } = await openSources({ database: { sources: [buildSource({ status: "queued" })] } });

  database.household = buildHousehold({ subscriptionState: "expired" });
  await act(() => server.publish("household"));

  expect(await screen.findByText("Waiting for a subscription", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a status changes live", async () => {
  const source = buildSource({ status: "processing" });
  const { server } = await openSources({ database: { sources: [source] } });
  await screen.findByText("Reading…");

  Object.assign(source, { status: "done", itemCount: 1 });
  await act(() => server.publish("sources"));

  expect(await screen.findByText("Done · 1 item")).toBeVisible();
});

test("Retry has a failed source read again", async () => {
  const { user } = await openSources({ database: { sources: [buildSource({ status: "failed" })] } });

  await user.press(await findButton("Retry Year 3 museum visit"));

  expect(await screen.findByText("Reading…")).toBeVisible();
});

test("older sources load as a further page", async () => {
  const pages = {
    first: { sources: [buildSource()], nextCursor: "second" },
    second: { sources: [buildSource({ id: "older", subject: "Welcome back" })], nextCursor: null },
  };
  const arrange = ({ server }) => server.override("GET /sources", ({ query }) => pages[query.get("cursor") ?? "first"]);

  // The short first page ends within the viewport, which requests the next one.
  await openSources({ arrange });

  expect(await screen.findByText("Welcome back")).toBeVisible();
  expect(screen.getByText("Year 3 museum visit")).toBeVisible();
});

test("with no sources it offers to snap a letter", async () => {
  const { user } = await openSources({ database: { sources: [] } });

  await user.press(await findButton("Snap a letter"));

  expect(await findButton("Take a photo")).toBeVisible();
});

test("a failed load recovers on Retry", async () => {
  let restoreRoute;
  const { user } = await openSources({ arrange: ({ server }) => (restoreRoute = server.failRoute("GET /sources")) });
  const retryButton = await findButton("Retry");

  restoreRoute();
  await user.press(retryButton);

  expect(await screen.findByText("Year 3 museum visit")).toBeVisible();
});

test("a source that was never opened can be read offline", async () => {
  const { user, services } = await openSources({ database: { sources: [buildSource()] } });
  await waitFor(() => expect(services.files.listPaths()).toHaveLength(1));
  await act(() => services.network.setOnline(false));

  await user.press(await findButton(/^Year 3 museum visit/));

  expect(await screen.findByText("Dear parents and carers,")).toBeVisible();
});
