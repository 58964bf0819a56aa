import { buildHousehold } from "@bookbag/dev/src/demo/household";
import { buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { FakeCalendar } from "@bookbag/dev/src/services/calendar";
import { createFakeStorage } from "@bookbag/dev/src/services/storage";

import { calendarStore } from "./calendarStore";
import { stopCalendarSync, syncCalendar } from "./syncCalendar";

const TODAY = "2026-11-02";
const buildTrip = (overrides = {}) =>
  buildItem({ id: "trip", title: "Trip", ...buildEventFields("2026-11-13"), ...overrides });

/** A phone with sync on. Two phones that are given one `calendar` share it. */
async function createPhone(calendar = new FakeCalendar(), household = buildHousehold()) {
  const services = { calendar, storage: createFakeStorage(), clock: { now: () => new Date(TODAY) } };
  const store = await calendarStore.load(services.storage);
  store.setState({ calendarId: "home" });
  return {
    calendar,
    store,
    syncItems: (items, from = TODAY) => syncCalendar(services, { household, items, from }),
    stopSync: (shouldRemoveEvents) =>
      stopCalendarSync(services, { householdId: household.id, today: TODAY, shouldRemoveEvents }),
  };
}

async function createSyncedPhone() {
  const phone = await createPhone();
  await phone.syncItems([buildTrip()]);
  return phone;
}

function createOwnEvent(calendar) {
  const schedule = { isAllDay: true, firstDate: "2026-11-13", lastDate: "2026-11-13" };
  return calendar.createEvent("home", { title: "Amy: Trip", location: null, notes: "My own note", schedule });
}

test("a changed item updates its event in place", async () => {
  const { calendar, syncItems } = await createSyncedPhone();

  await syncItems([buildTrip({ title: "Farm trip" })]);

  expect(calendar.events).toMatchObject([{ id: "event-1", title: "Amy: Farm trip" }]);
});

test("an edit made in the calendar is left alone while the item is unchanged", async () => {
  const { calendar, syncItems } = await createSyncedPhone();
  calendar.events[0].title = "Renamed";

  await syncItems([buildTrip()]);

  expect(calendar.events).toMatchObject([{ title: "Renamed" }]);
});

test("an event that was deleted in the calendar returns", async () => {
  const { calendar, syncItems } = await createSyncedPhone();
  calendar.events = [];

  await syncItems([buildTrip()]);

  expect(calendar.events).toHaveLength(1);
});

test("an all-day item that gains a time has one timed event", async () => {
  const { calendar, syncItems } = await createSyncedPhone();

  await syncItems([buildTrip(buildEventFields("2026-11-13", { startTime: "09:00" }))]);

  expect(calendar.events).toMatchObject([{ schedule: { isAllDay: false } }]);
});

test.each([
  { name: "cancelled", items: [buildTrip({ isCancelled: true })] },
  { name: "back in review", items: [buildTrip({ isConfirmed: false })] },
  { name: "absent from the plan", items: [] },
])("the event of an item that is $name is removed", async ({ items }) => {
  const { calendar, syncItems } = await createSyncedPhone();

  await syncItems(items);

  expect(calendar.events).toEqual([]);
});

test("a past event stays when its item leaves the plan", async () => {
  const { calendar, syncItems } = await createSyncedPhone();

  await syncItems([], "2026-11-14");

  expect(calendar.events).toHaveLength(1);
});

test("a deleted holiday is removed although it has begun", async () => {
  const { calendar, syncItems } = await createPhone();
  await syncItems([buildTrip(buildEventFields("2026-10-30", { lastDay: "2026-11-04" }))]);

  await syncItems([]);

  expect(calendar.events).toEqual([]);
});

test("an item beyond the range that is searched gets no event, which each sync would duplicate", async () => {
  const { calendar, syncItems } = await createPhone();

  await syncItems([buildTrip(buildEventFields("2029-06-01"))]);

  expect(calendar.events).toEqual([]);
});

test("two syncs at once create one event", async () => {
  const { calendar, syncItems } = await createPhone();

  await Promise.all([syncItems([buildTrip()]), syncItems([buildTrip()])]);

  expect(calendar.events).toHaveLength(1);
});

test("a reinstall adopts the existing events", async () => {
  const { calendar } = await createSyncedPhone();

  await (await createPhone(calendar)).syncItems([buildTrip()]);

  expect(calendar.events).toMatchObject([{ id: "event-1" }]);
});

test("a reinstall removes the event of an item that was deleted meanwhile", async () => {
  const { calendar } = await createSyncedPhone();

  await (await createPhone(calendar)).syncItems([]);

  expect(calendar.events).toEqual([]);
});

test("two parents who wrote one event at once keep the same copy, whatever the order of listing", async () => {
  const sam = await createSyncedPhone();
  const priya = await createPhone(new FakeCalendar(), buildHousehold({ memberId: "priya" }));
  await priya.syncItems([buildTrip()]);
  const [samEvent, priyaEvent] = [sam.calendar.events[0], priya.calendar.events[0]];
  sam.calendar.events.push({ ...priyaEvent, id: "copy-of-priya" });
  priya.calendar.events.push({ ...samEvent, id: "copy-of-sam" });

  await Promise.all([sam.syncItems([buildTrip()]), priya.syncItems([buildTrip()])]);

  expect(sam.calendar.events).toMatchObject([{ id: "copy-of-priya" }]);
  expect(priya.calendar.events).toEqual([priyaEvent]);
});

test("another household's events in a shared calendar are not touched", async () => {
  const { calendar } = await createSyncedPhone();

  await (await createPhone(calendar, buildHousehold({ id: "another-household" }))).syncItems([]);

  expect(calendar.events).toHaveLength(1);
});

test("an event that Bookbag did not create is never touched", async () => {
  const { calendar, syncItems, stopSync } = await createSyncedPhone();
  const ownEventId = await createOwnEvent(calendar);

  await syncItems([]);
  await stopSync(true);

  expect(calendar.events).toMatchObject([{ id: ownEventId, notes: "My own note" }]);
});

test("changing calendar moves the events", async () => {
  const { calendar, store, syncItems } = await createSyncedPhone();

  store.setState({ calendarId: "family" });
  await syncItems([buildTrip()]);

  expect(calendar.events).toMatchObject([{ calendarId: "family" }]);
});

test("an event that cannot be written does not stop the others, and is reported", async () => {
  const { calendar, store, syncItems } = await createPhone();
  jest.spyOn(calendar, "createEvent").mockRejectedValueOnce(new Error("Save failed"));

  await expect(syncItems([buildTrip(), buildTrip({ id: "fair", title: "Fair" })])).rejects.toThrow("Save failed");

  expect(calendar.events).toMatchObject([{ title: "Amy: Fair" }]);
  expect(store.getState()).toMatchObject({ problem: "write_failed", lastSyncedAt: null });
});

test("a calendar that has gone is reported", async () => {
  const { calendar, store, syncItems } = await createSyncedPhone();
  calendar.calendars = [];

  await syncItems([buildTrip()]);

  expect(store.getState().problem).toBe("calendar_missing");
});
