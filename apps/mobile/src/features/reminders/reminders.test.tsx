import { buildDeadlineFields, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getSession } from "../../session/session";

// The demo's today is Monday 2 November.
const buildDeadline = () =>
  buildItem({ id: "payment", title: "Pay for the trip", ...buildDeadlineFields("2026-11-05") });
const reminder = {
  fireAt: "2026-11-03T18:00:00Z",
  title: "On Thursday",
  body: "Pay for the trip",
  itemIds: ["payment"],
  date: "2026-11-05",
};
const buildData = (delivery = "local") => ({
  items: [buildDeadline()],
  reminders: { delivery, notifications: [reminder] },
});

async function renderWithLocalReminder() {
  const app = await renderApp({ database: buildData() });
  await waitFor(() => expect(app.services.localNotifications.scheduled).toHaveLength(1));
  return app;
}

async function tickDeadline(user) {
  await user.press(await screen.findByRole("checkbox", { name: "Pay for the trip" }));
}

test("acceptance check 6, local route: a deadline due in 3 days is reminded 2 days before at 18:00", async () => {
  const { localNotifications } = (await renderWithLocalReminder()).services;

  localNotifications.advanceTo("2026-11-03T17:59:00Z");
  expect(localNotifications.delivered).toEqual([]);
  localNotifications.advanceTo("2026-11-03T18:00:00Z");

  expect(localNotifications.delivered).toMatchObject([{ body: "Pay for the trip", target: { itemId: "payment" } }]);
});

test("with push delivery the phone registers its token and schedules nothing", async () => {
  const { server, services } = await renderApp({ database: buildData("push") });

  await waitFor(() =>
    expect(server.getRequestBodies("POST /devices")).toContainEqual({
      token: services.push.issuedTokens[0],
      platform: Platform.OS,
    }),
  );
  expect(services.localNotifications.scheduled).toEqual([]);
});

test("local reminders work on a phone that can get no push token", async () => {
  const arrange = ({ services }) =>
    jest.spyOn(services.push, "getToken").mockRejectedValue(new Error("FCM is not configured"));

  const { services } = await renderApp({ database: buildData(), arrange });

  await waitFor(() => expect(services.localNotifications.scheduled).toHaveLength(1));
});

test("a live update to the plan reschedules the reminders", async () => {
  const { database, server, services } = await renderWithLocalReminder();

  database.reminders.notifications = [{ ...reminder, fireAt: "2026-11-04T18:00:00Z" }];
  await act(() => server.publish("plan"));

  await waitFor(() =>
    expect(services.localNotifications.scheduled).toMatchObject([{ fireAt: "2026-11-04T18:00:00Z" }]),
  );
});

test("a tick made offline drops the item's reminder", async () => {
  const { user, services } = await renderWithLocalReminder();
  await act(() => services.network.setOnline(false));

  await tickDeadline(user);

  await waitFor(() => expect(services.localNotifications.scheduled).toEqual([]));
});

test("signing out clears the reminders", async () => {
  const { services } = await renderWithLocalReminder();

  await act(() => getSession(services).signOut());

  expect(services.localNotifications.scheduled).toEqual([]);
});

describe("a tapped reminder", () => {
  test("opens its item", async () => {
    const { services } = await renderWithLocalReminder();

    await act(() => services.push.tapNotification({ itemId: "payment", date: "2026-11-05" }));

    expect(await screen.findByRole("button", { name: "Mark as done" })).toBeVisible();
  });

  test("opens its item when it launched the app", async () => {
    const arrange = ({ services }) =>
      jest.spyOn(services.push, "onOpen").mockImplementationOnce((listener) => {
        listener({ itemId: "payment", date: "2026-11-05" });
        return () => undefined;
      });

    await renderApp({ database: buildData(), arrange });

    expect(await screen.findByRole("button", { name: "Mark as done" })).toBeVisible();
  });

  test("opens the plan at its day when it covers several items", async () => {
    const { user, services } = await renderWithLocalReminder();
    await user.press(screen.getByRole("tab", { name: "Ask" }));

    await act(() => services.push.tapNotification({ date: "2026-11-05" }));

    expect(await screen.findByRole("button", { name: /^Thursday 5 November/, selected: true })).toBeVisible();
  });
});

describe("the permission prompt", () => {
  test("waits until the plan holds something that is due", async () => {
    const items = [buildItem({ title: "Assembly", ...buildEventFields("2026-11-03") })];
    const { server, services } = await renderApp({ database: { items } });
    await screen.findByText("Assembly");
    expect(services.push.promptCount).toBe(0);

    items.push(buildDeadline());
    await act(() => server.publish("plan"));

    await waitFor(() => expect(services.push.promptCount).toBe(1));
  });

  test("does not return after a refusal, although Android would allow it", async () => {
    const arrange = ({ services }) => (services.push.promptAnswer = "undetermined");
    const { services, relaunch } = await renderApp({ database: buildData(), arrange });
    await waitFor(() => expect(services.push.promptCount).toBe(1));

    await relaunch();
    await screen.findByText("Pay for the trip");

    expect(services.push.promptCount).toBe(1);
  });
});

test("with permission denied the Plan tab's badge still shows what is due", async () => {
  const items = [buildItem(), buildDeadline()];

  await renderApp({ database: { items }, arrange: ({ services }) => (services.push.permission = "denied") });

  await waitFor(() => expect(screen.getByRole("tab", { name: "Plan" })).toHaveTextContent("1Plan"));
});
