import { ExpoCalendar, getCalendarPermissions, getCalendars, listEvents } from "expo-calendar";
import { Platform } from "react-native";

import type { EventSchedule } from "../calendar";
import { nativeCalendar } from "./calendar";

jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  ExpoCalendar: { get: jest.fn() },
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function buildContent(schedule: EventSchedule) {
  return { title: "Amy: Sports day", location: null, notes: "Notes", schedule };
}

function setDeviceTimeZone(timeZone: string) {
  const options = { ...Intl.DateTimeFormat().resolvedOptions(), timeZone };
  jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions").mockReturnValue(options);
}

/** Returns the details as the native module receives them: expo-calendar turns dates into ISO strings. */
async function createEvent(schedule: EventSchedule) {
  const create = jest.fn().mockResolvedValue({ id: "event-1" });
  jest.mocked(ExpoCalendar.get).mockResolvedValue({ createEvent: create } as never);
  await nativeCalendar.createEvent("home", buildContent(schedule));
  return JSON.parse(JSON.stringify(create.mock.calls[0][0]));
}

describe.each([
  { season: "summer", zone: "Europe/London", date: "2027-07-09", iosStart: "2027-07-08T23:00" },
  { season: "winter", zone: "Europe/London", date: "2027-01-08", iosStart: "2027-01-08T00:00" },
  { season: "summer", zone: "America/Los_Angeles", date: "2027-07-09", iosStart: "2027-07-09T07:00" },
  { season: "winter", zone: "America/Los_Angeles", date: "2027-01-08", iosStart: "2027-01-08T08:00" },
  { season: "summer", zone: "Australia/Sydney", date: "2027-07-09", iosStart: "2027-07-08T14:00" },
  { season: "winter", zone: "Australia/Sydney", date: "2027-01-08", iosStart: "2027-01-07T13:00" },
])("in $season with the phone in $zone", ({ zone, date, iosStart }) => {
  test("an all-day event lands on its day", async () => {
    setDeviceTimeZone(zone);
    const dayAfter = new Date(Date.parse(date) + 86_400_000).toISOString();

    const { allDay, startDate, endDate, timeZone } = await createEvent({
      isAllDay: true,
      firstDate: date,
      lastDate: date,
    });

    expect({ allDay, startDate, endDate, timeZone }).toEqual(
      Platform.OS === "android"
        ? { allDay: true, startDate: `${date}T00:00:00.000Z`, endDate: dayAfter, timeZone: "UTC" }
        : { allDay: true, startDate: `${iosStart}:00.000Z`, endDate: `${iosStart}:00.000Z` },
    );
  });
});

test("a holiday that spans the clock change keeps its first and last day", async () => {
  setDeviceTimeZone("Europe/London");

  const details = await createEvent({ isAllDay: true, firstDate: "2026-10-23", lastDate: "2026-10-30" });

  expect(details).toMatchObject(
    Platform.OS === "android"
      ? { startDate: "2026-10-23T00:00:00.000Z", endDate: "2026-10-31T00:00:00.000Z" }
      : { startDate: "2026-10-22T23:00:00.000Z", endDate: "2026-10-30T00:00:00.000Z" },
  );
});

test("a timed event keeps its instants and the household's zone wherever the phone is", async () => {
  setDeviceTimeZone("Australia/Sydney");
  const [startAt, endAt] = ["2027-07-09T08:15:00.000Z", "2027-07-09T09:00:00.000Z"];

  const details = await createEvent({ isAllDay: false, startAt, endAt, timeZone: "Europe/London" });

  expect(details).toMatchObject({ allDay: false, startDate: startAt, endDate: endAt, timeZone: "Europe/London" });
});

test("offers only the calendars that are writable and visible", async () => {
  const source = { name: "iCloud" };
  jest.mocked(getCalendars).mockResolvedValue([
    { id: "home", title: "Home", source, allowsModifications: true },
    { id: "birthdays", title: "Birthdays", source, allowsModifications: false },
    { id: "hidden", title: "Hidden", source, allowsModifications: true, isVisible: false },
  ] as never);

  expect(await nativeCalendar.listWritableCalendars()).toEqual([{ id: "home", title: "Home", accountName: "iCloud" }]);
});

test("updates an event through the object that was listed", async () => {
  const update = jest.fn();
  jest
    .mocked(listEvents)
    .mockResolvedValue([{ id: "1", notes: null, startDate: "2027-07-09T00:00:00Z", update }] as never);
  const [event] = await nativeCalendar.listEvents("home", new Date(0), new Date());

  await event?.update(buildContent({ isAllDay: true, firstDate: "2027-07-10", lastDate: "2027-07-10" }));

  expect(update).toHaveBeenCalledWith(expect.objectContaining({ title: "Amy: Sports day", location: null }));
});

test.each([
  { granted: true, canAskAgain: true, expected: "granted" },
  { granted: false, canAskAgain: true, expected: "undetermined" },
  { granted: false, canAskAgain: false, expected: "denied" },
])("reports the permission as $expected", async ({ expected, ...response }) => {
  jest.mocked(getCalendarPermissions).mockResolvedValue(response as never);

  expect(await nativeCalendar.getPermission()).toBe(expected);
});
