import { findButton, renderApp } from "@bookbag/dev/testing";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

async function openSettings(permission) {
  const app = await renderApp({
    database: { items: [] },
    arrange: ({ services }) => (services.push.permission = permission),
  });
  await app.user.press(await screen.findByRole("tab", { name: "Household" }));
  await app.user.press(await findButton("Settings"));
  return app;
}

test("new default offsets are saved and the schedule is fetched again", async () => {
  const { user, server, database, services } = await openSettings("granted");
  const notification = {
    fireAt: "2026-11-05T07:00:00Z",
    title: "Today",
    body: "PE kit",
    itemIds: ["kit"],
    date: "2026-11-05",
  };
  await user.press(await findButton(/^Remind me/));
  await user.press(await screen.findByRole("checkbox", { name: "Same day" }));
  database.reminders = { delivery: "local", notifications: [notification] };

  await user.press(await findButton("Save"));

  await waitFor(() => expect(services.localNotifications.scheduled).toHaveLength(1));
  expect(server.getRequestBodies("PATCH /household/membership")).toEqual([{ reminderOffsetDays: [2, 1, 0] }]);
});

test("with permission denied it explains that reminders are off and offers Open Settings", async () => {
  const { user, services } = await openSettings("denied");
  const openSystemSettings = jest.spyOn(services, "openSettings");

  await user.press(await findButton(/^Reminders are off.*Open Settings$/));

  expect(openSystemSettings).toHaveBeenCalled();
});

test("permission that was granted in the system's Settings shows on return", async () => {
  const addListener = jest.spyOn(AppState, "addEventListener");
  const { services } = await openSettings("denied");
  await screen.findByText("Reminders are off");

  services.push.permission = "granted";
  await act(() => addListener.mock.calls.forEach(([, listener]) => listener("active")));

  expect(await findButton("Notifications: On")).toBeVisible();
});

test("Turn on asks for a permission that was never requested", async () => {
  const { user } = await openSettings("undetermined");

  await user.press(await findButton(/^Reminders are off.*Turn on$/));

  expect(await findButton("Notifications: On")).toBeVisible();
});
