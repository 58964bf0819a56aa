import { buildItem } from "@bookbag/dev/src/demo/plan";
import { buildHousehold, buildSource, fill, press, renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";

function renderExpired({ arrange, ...overrides } = {}) {
  return renderApp({
    database: { household: buildHousehold({ subscriptionState: "expired", ...overrides }) },
    arrange,
  });
}

const getTransactions = (server) =>
  server
    .getRequestBodies("POST /billing/transactions")
    .map(({ signedTransaction }) => JSON.parse(Buffer.from(signedTransaction.split(".")[1], "base64url")));

test("an expired household opens on the Paywall, which counts the waiting letters", async () => {
  await renderExpired({ queuedSourceCount: 3 });

  expect(await screen.findByText("3 letters waiting")).toBeOnTheScreen();
});

test("closing the Paywall leaves the household readable with its edit controls disabled", async () => {
  await renderExpired();

  await press("Just read my plan", "Household");

  expect(await screen.findByRole("button", { name: "Add a child" })).toBeDisabled();
});

test("another adult's Paywall closes when the owner subscribes", async () => {
  const { server, database } = await renderExpired({ memberId: "priya" });
  await screen.findByText("Sam manages the subscription");

  database.household.subscriptionState = "active";
  await act(() => server.publish("household"));

  expect(await screen.findByRole("tab", { name: "Plan" })).toBeOnTheScreen();
});

test("another adult is told who can subscribe", async () => {
  await renderExpired({ memberId: "priya" });

  await press("Just read my plan");

  expect(await screen.findByText("Ask Sam to subscribe.")).toBeOnTheScreen();
});

test("a write that gets a 402 opens the Paywall", async () => {
  const { server, database } = await renderApp();
  await press("Household", "Add a school");
  await fill("School name", "Hillview");

  database.household.subscriptionState = "expired";
  server.failRoute("POST /schools", 402, "subscription_required");
  await press("Save");

  expect(await screen.findByText("Your free trial has ended")).toBeOnTheScreen();
});

test("a purchase sends the store's transaction for the chosen plan", async () => {
  const { server, database } = await renderExpired();

  await press("Monthly", "Subscribe");

  await screen.findByRole("tab", { name: "Plan" });
  expect(getTransactions(server)).toMatchObject([{ plan: "monthly", householdId: database.household.id }]);
});

test("a purchase that the server refuses leaves the Paywall open", async () => {
  await renderExpired({
    arrange: ({ server }) => server.failRoute("POST /billing/transactions", 400, "invalid_transaction"),
  });

  await press("Subscribe");

  await screen.findByText(/couldn’t confirm that purchase/);
  expect(screen.getByText("Your free trial has ended")).toBeOnTheScreen();
});

test("a cancelled purchase sends nothing", async () => {
  const { server } = await renderExpired({ arrange: ({ services }) => (services.billing.outcome = "cancellation") });

  await press("Subscribe");

  expect(await screen.findByRole("button", { name: "Subscribe", busy: false })).toBeEnabled();
  expect(getTransactions(server)).toEqual([]);
});

test("an earlier purchase can be restored", async () => {
  await renderExpired({
    arrange: ({ services, database }) => services.billing.purchase("yearly", database.household.id),
  });

  await press("Restore purchases");

  expect(await screen.findByText("You’re subscribed. Thank you!")).toBeOnTheScreen();
});

test("restoring with no purchase says so", async () => {
  await renderExpired();

  await press("Restore purchases");

  expect(await screen.findByText("We found no purchase to restore.")).toBeOnTheScreen();
});

test("a billing problem that the store reports reaches the server", async () => {
  const { services, server } = await renderApp({
    arrange: ({ services, database }) => services.billing.purchase("yearly", database.household.id),
  });
  await screen.findByRole("tab", { name: "Plan" });

  await act(() => services.billing.setState("grace"));

  await waitFor(() => expect(getTransactions(server)).toMatchObject([{ billingIssueAt: expect.any(Number) }]));
});

test("without a store the Paywall says that purchases are unavailable", async () => {
  await renderExpired({ arrange: ({ services }) => (services.billing.offers = []) });

  expect(await screen.findByText("Purchases aren’t available yet")).toBeOnTheScreen();
});

test("a member who is not the owner is told who can subscribe", async () => {
  await renderExpired({ memberId: "priya" });

  expect(await screen.findByText("Sam manages the subscription")).toBeOnTheScreen();
});

test.each([
  [{ trialEndsAt: "2026-11-04T18:00:00Z" }, "Free trial. 2 days left"],
  [{ subscriptionState: "grace" }, "There’s a payment problem"],
])("with %o the plan warns the owner, and leads to the Paywall", async (overrides, notice) => {
  await renderApp({ database: { household: buildHousehold(overrides), items: [buildItem()] } });

  await press(notice);

  expect(await screen.findByText("Every letter, read for you")).toBeOnTheScreen();
});

test("a read-only household can still delete a letter", async () => {
  const household = buildHousehold({ subscriptionState: "expired" });
  await renderApp({ database: { household, sources: [buildSource()] } });

  await press("Just read my plan", "Sources", "Year 3 museum visit");

  expect(await screen.findByRole("button", { name: "Delete letter" })).toBeEnabled();
});
