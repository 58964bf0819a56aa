import { buildDeadlineFields, buildDemoPlan, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { startSyncClient } from "@bookbag/dev/src/syncClient";
import { buildHousehold, findButton, renderApp } from "@bookbag/dev/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { writeStoredSession } from "../../session/storedSession";

const form = buildItem();
const renderPlan = (items, options = {}) =>
  renderApp({ ...options, database: { items, holidays: [], ...options.database } });
const findCheckbox = (name = form.title) => screen.findByRole("checkbox", { name });

describe("the agenda", () => {
  test("an empty plan offers the two ways to fill it", async () => {
    await renderPlan([]);

    expect(await screen.findByText("Nothing yet — forward a school email or snap a letter")).toBeVisible();
    expect(await findButton("Forward an email")).toBeEnabled();
    expect(await findButton("Snap a letter")).toBeEnabled();
  });

  test("an item that siblings share is one row", async () => {
    await renderPlan([buildItem({ title: "INSET day", childIds: ["amy", "leo"], ...buildEventFields("2026-11-03") })]);

    expect(await findButton("INSET day, Event, Amy and Leo, Oakfield")).toBeVisible();
  });

  test("a child's chip hides the other child's items", async () => {
    const { user } = await renderPlan([form, buildItem({ id: "kit", title: "Rugby kit", childIds: ["leo"] })]);

    await user.press(await screen.findByRole("radio", { name: "Leo" }));

    expect(screen.getByText("Rugby kit")).toBeVisible();
    expect(screen.queryByText(form.title)).toBeNull();
  });

  test("proposals and other year groups' items count for review and stay out of the agenda", async () => {
    await renderPlan(buildDemoPlan().filter(({ state }) => state === "needs_review"));

    expect(await findButton("Needs review · 5")).toBeVisible();
    expect(await findButton(/^Geography field trip.*Please check$/)).toBeVisible();
    expect(screen.queryByText(/Phonics|assembly/)).toBeNull();
  });

  test("search narrows the plan while offline", async () => {
    const { user, services } = await renderPlan([form, buildItem({ id: "kit", title: "Rugby kit" })]);
    await user.press(await findButton("Search"));
    await act(() => services.network.setOnline(false));

    await user.type(screen.getByLabelText("Search the plan"), "rug");

    expect(screen.getByText("Rugby kit")).toBeVisible();
    expect(screen.queryByText(form.title)).toBeNull();
  });

  test("To pay totals the open payments and opens them", async () => {
    const buildPayment = (id, amountPence, isDone = false) =>
      buildItem({ id, title: id, amountPence, isDone, ...buildDeadlineFields("2026-11-06") });
    const { user } = await renderPlan([
      buildPayment("Trip", 1250),
      buildPayment("Club", 1100),
      buildPayment("Photos", 900, true),
    ]);

    await user.press(await findButton("To pay · £23.50"));

    expect(await screen.findByText(/^2 payments/)).toBeVisible();
  });

  test("another member's change appears without a refresh", async () => {
    const { database, server } = await renderPlan([form]);
    await findCheckbox();

    database.items = [buildItem({ isDone: true, doneBy: "priya" })];
    await act(() => server.publish("plan"));

    expect(await screen.findByText("Done by Priya")).toBeVisible();
  });

  test("a failed first load offers Retry", async () => {
    let restoreRoute;
    const { user } = await renderPlan([form], {
      arrange: ({ server }) => (restoreRoute = server.failRoute("GET /plan")),
    });
    const retryButton = await findButton("Retry");

    restoreRoute();
    await user.press(retryButton);

    expect(await findCheckbox()).toBeVisible();
  });
});

describe("the week strip", () => {
  test("a day names the children who have something on", async () => {
    await renderPlan([buildItem({ childIds: ["amy", "leo"], ...buildEventFields("2026-11-04") })]);

    expect(await findButton("Wednesday 4 November, something on for Amy and Leo")).toBeVisible();
  });

  test("on a Sunday it shows the week ahead", async () => {
    await renderPlan([form], { database: { now: new Date("2026-11-01T18:00:00Z") } });

    expect(await findButton("Saturday 7 November")).toBeVisible();
  });

  test("pressing an empty day lists it", async () => {
    const { user } = await renderPlan([form]);
    await findCheckbox();

    await user.press(await findButton("Thursday 5 November"));

    expect(await screen.findByRole("heading", { name: "Thursday" })).toBeVisible();
    expect(screen.getByText("Nothing planned")).toBeVisible();
  });

  test("pressing the Plan tab again returns to today", async () => {
    const { user } = await renderPlan([form]);
    await findCheckbox();
    await user.press(await findButton("Thursday 5 November"));

    await user.press(screen.getByRole("tab", { name: "Plan" }));

    expect(await findButton(/^Monday 2 November/)).toBeSelected();
  });

  test("scrolling the list selects the day at its top", async () => {
    const items = Array.from({ length: 30 }, (_, index) =>
      buildItem({ id: `item-${index}`, ...buildEventFields("2026-12-01") }),
    );
    await renderPlan(items);
    const list = await screen.findByTestId("agenda");

    await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 1000 } } });

    expect(await screen.findByRole("heading", { name: "December" })).toBeVisible();
    expect(await findButton(/^Tuesday 1 December/)).toBeSelected();
  });
});

describe("editing", () => {
  test("a tick answers with a haptic, and Undo reverses it", async () => {
    const { user, services, server } = await renderPlan([form]);

    await user.press(await findCheckbox());
    await user.press(await findButton("Undo"));

    expect(services.haptics.played).toEqual(["success"]);
    expect(await findCheckbox()).not.toBeChecked();
    await waitFor(() =>
      expect(server.getRequestBodies("PATCH /items/:id")).toMatchObject([{ isDone: true }, { isDone: false }]),
    );
  });

  test("Undo restores a deleted row", async () => {
    const { user, database } = await renderPlan([form]);
    await fireEvent(await findButton(/^Return flu/), "accessibilityAction", { nativeEvent: { actionName: "Delete" } });
    await waitFor(() => expect(database.items[0].isDeleted).toBe(true));

    await user.press(await findButton("Undo"));

    expect(await findCheckbox()).toBeVisible();
    await waitFor(() => expect(database.items[0].isDeleted).toBe(false));
  });

  test("an edit that the server refuses is reverted and named", async () => {
    const { user, server } = await renderPlan([form]);
    server.failRoute("PATCH /items/:id", 404, "not_found");

    await user.press(await findCheckbox());

    expect(await screen.findByText(`Couldn’t save “${form.title}”`)).toBeVisible();
    expect(await findCheckbox()).not.toBeChecked();
  });

  test("a read-only plan disables its edit controls", async () => {
    const { user } = await renderPlan([form], {
      database: { household: buildHousehold({ subscriptionState: "expired" }) },
    });
    await user.press(await findButton("Just read my plan"));

    expect(await findCheckbox()).toBeDisabled();
    expect(await findButton("Add")).toBeDisabled();
  });
});

describe("offline", () => {
  test("acceptance check 11: a tick made in airplane mode reaches the server and a second member's phone", async () => {
    const { user, services, server, database } = await renderPlan([form]);
    const secondPhone = await startSyncClient(server, { userId: "user-priya" });
    const checkbox = await findCheckbox();
    await act(() => services.network.setOnline(false));

    await user.press(checkbox);
    expect(checkbox).toBeChecked();
    expect(database.items[0].state).toBe("confirmed");
    await act(() => services.network.setOnline(true));

    await waitFor(() => expect(database.items[0].state).toBe("done"));
    await secondPhone.fetchPlan();
    secondPhone.stop();
    expect(secondPhone.getItems()).toMatchObject([{ state: "done" }]);
  });

  test("a tick survives a forced sign-out and the same user's sign-in", async () => {
    const { user, services, server, database, relaunch } = await renderPlan([form]);
    const checkbox = await findCheckbox();
    const restoreRoutes = ["PATCH /items/:id", "POST /auth/refresh"].map((route) =>
      server.failRoute(route, 401, "unauthenticated"),
    );
    await user.press(checkbox);
    await waitFor(() => expect(services.secureStorage.joinValues()).toBe(""));

    restoreRoutes.forEach((restoreRoute) => restoreRoute());
    await writeStoredSession(services.secureStorage, { userId: "user-sam", refreshToken: "new" });
    await relaunch();

    await waitFor(() => expect(database.items[0].state).toBe("done"));
  });

  test("the plan opens with its unsent tick after a relaunch", async () => {
    const { user, services, relaunch } = await renderPlan([form]);
    const checkbox = await findCheckbox();
    await waitFor(() => expect(services.storage.joinValues()).toContain(form.title));
    await act(() => services.network.setOnline(false));
    await user.press(checkbox);

    await relaunch();

    expect(await findCheckbox()).toBeChecked();
    expect(screen.getByText("1 change saved on this phone, ready to send.")).toBeVisible();
  });
});
