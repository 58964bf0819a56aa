import { buildDeadlineFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { createTestEnvironment, renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";

import { calendarStore } from "../features/calendar/calendarStore";
import { getSession } from "../session/session";
import { refreshInBackground } from "./refreshInBackground";

const reminder = {
  fireAt: "2026-11-03T18:00:00Z",
  title: "On Thursday",
  body: "Pay",
  itemIds: ["payment"],
  date: "2026-11-05",
};

function buildOptions(isSignedIn = true) {
  const items = [buildItem({ id: "payment", title: "Pay for the trip", ...buildDeadlineFields("2026-11-05") })];
  return {
    isSignedIn,
    database: { items, reminders: { delivery: "local", notifications: [reminder] } },
    arrange: ({ services }) => (services.push.permission = "granted"),
  };
}

test("schedules the server's reminders without the app being open", async () => {
  const { services } = await createTestEnvironment(buildOptions());

  await refreshInBackground(services);

  expect(services.localNotifications.scheduled).toMatchObject([{ fireAt: reminder.fireAt }]);
});

test("writes the plan to the chosen calendar without the app being open", async () => {
  const { services } = await createTestEnvironment(buildOptions());
  services.calendar.permission = "granted";
  (await calendarStore.load(services.storage)).setState({ calendarId: "home" });

  await refreshInBackground(services);

  expect(services.calendar.events).toMatchObject([{ title: "Amy: Pay for the trip" }]);
});

test("keeps the local reminders until a server that has changed to push has the token", async () => {
  const { database, server, services } = await createTestEnvironment(buildOptions());
  await refreshInBackground(services);
  database.reminders = { delivery: "push", notifications: [] };
  server.failRoute("POST /devices");

  await expect(refreshInBackground(services)).rejects.toThrow("internal_error");

  expect(services.localNotifications.scheduled).toHaveLength(1);
});

test("respects a tick that is still in the queue", async () => {
  const { user, server, services } = await renderApp(buildOptions());
  server.stallRoute("PATCH /items/:id");
  await user.press(await screen.findByRole("checkbox", { name: "Pay for the trip" }));
  await screen.unmount();

  await refreshInBackground(services);

  expect(services.localNotifications.scheduled).toEqual([]);
});

test("clears the reminders of a member who was removed", async () => {
  const { server, services } = await createTestEnvironment(buildOptions());
  await refreshInBackground(services);
  server.failRoute("GET /reminders", 403, "no_household");

  await expect(refreshInBackground(services)).rejects.toThrow("no_household");

  expect(services.localNotifications.scheduled).toEqual([]);
});

test("makes no request when nobody is signed in", async () => {
  const { server, services } = await createTestEnvironment(buildOptions(false));

  await refreshInBackground(services);

  expect(server.getRequestBodies("GET /reminders")).toEqual([]);
});

test("is registered until the member signs out", async () => {
  const { services } = await renderApp(buildOptions());
  await waitFor(() => expect(services.backgroundRefresh.isRegistered).toBe(true));

  await act(() => getSession(services).signOut());

  expect(services.backgroundRefresh.isRegistered).toBe(false);
});
