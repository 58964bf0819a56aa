import { buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { findButton, renderApp } from "@bookbag/dev/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

// By label, because Testing Library does not know the role of Android's switch.
const findSwitch = () => screen.findByLabelText("Calendar sync");

async function openSettings(arrange?) {
  const items = [
    buildItem({ id: "swimming", title: "Swimming", ...buildEventFields("2026-11-03", { startTime: "14:00" }) }),
  ];
  const app = await renderApp({ database: { items }, arrange });
  await app.user.press(await screen.findByRole("tab", { name: "Household" }));
  await app.user.press(await findButton("Settings"));
  return app;
}

async function turnSyncOn() {
  const app = await openSettings();
  await fireEvent(await findSwitch(), "valueChange", true);
  await app.user.press(await screen.findByRole("radio", { name: "Home, iCloud" }));
  await screen.findByText("Last synced today at 9am");
  return app;
}

test("acceptance check 7: editing an item's time moves its event in the phone's calendar", async () => {
  const { user, services } = await turnSyncOn();
  expect(services.calendar.events).toMatchObject([{ schedule: { startAt: "2026-11-03T14:00:00.000Z" } }]);
  await user.press(await findButton("Back"));
  await user.press(await screen.findByRole("tab", { name: "Plan" }));

  await user.press(await findButton(/^Swimming,/));
  await user.press(await findButton("Edit"));
  await user.press(await findButton(/^Starts:/));
  await user.paste(screen.getByLabelText("HH:MM"), "15:30");
  await user.press(await findButton("Done"));
  await user.press(await findButton(/^Save/));

  await waitFor(() =>
    expect(services.calendar.events).toMatchObject([
      { id: "event-1", title: "Amy: Swimming", schedule: { startAt: "2026-11-03T15:30:00.000Z" } },
    ]),
  );
});

test("sync resumes after a restart", async () => {
  const { database, services, relaunch, server } = await turnSyncOn();
  await relaunch();
  await screen.findByRole("tab", { name: "Plan" });

  database.items = [];
  await act(() => server.publish("plan"));

  await waitFor(() => expect(services.calendar.events).toEqual([]));
});

test("with permission refused the switch stays off and Open Settings is offered", async () => {
  const { user, services } = await openSettings(({ services }) => (services.calendar.promptAnswer = "denied"));
  const openSystemSettings = jest.spyOn(services, "openSettings");

  await fireEvent(await findSwitch(), "valueChange", true);
  await user.press(await findButton(/can’t use your calendar.*Open Settings$/));

  expect(screen.getByText("See the plan in your own calendar")).toBeVisible();
  expect(openSystemSettings).toHaveBeenCalled();
});

test("choosing another calendar moves the events", async () => {
  const { user, services } = await turnSyncOn();

  await user.press(await findButton("Calendar: Home"));
  await user.press(await screen.findByRole("radio", { name: /^Family/ }));

  await waitFor(() => expect(services.calendar.events).toMatchObject([{ calendarId: "family" }]));
});

test.each([
  { shouldRemoveEvents: true, expectedCount: 0 },
  { shouldRemoveEvents: false, expectedCount: 1 },
])(
  "turning off with removal $shouldRemoveEvents leaves $expectedCount events",
  async ({ shouldRemoveEvents, expectedCount }) => {
    const { user, services } = await turnSyncOn();

    await fireEvent(await findSwitch(), "valueChange", false);
    await fireEvent(await screen.findByLabelText("Also remove the events it added"), "valueChange", shouldRemoveEvents);
    await user.press(await findButton("Turn off"));

    await screen.findByText("See the plan in your own calendar");
    expect(services.calendar.events).toHaveLength(expectedCount);
  },
);

test("Retry writes the events that failed", async () => {
  const { user, services } = await openSettings();
  const createEvent = jest.spyOn(services.calendar, "createEvent").mockRejectedValue(new Error("Save failed"));
  await fireEvent(await findSwitch(), "valueChange", true);
  await user.press(await screen.findByRole("radio", { name: "Home, iCloud" }));
  const retryButton = await findButton("Some events weren’t saved. Retry");

  createEvent.mockRestore();
  await user.press(retryButton);

  await waitFor(() => expect(services.calendar.events).toHaveLength(1));
});
