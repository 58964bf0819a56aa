import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";

import { waitUntil } from "@bookbag/dev/stack/wait";
import { format } from "date-fns";

import { addItem, addMember, createOwner, getDayFromToday, openApp, toInstant } from "./stack";

test("acceptance check 6: every member's phone reminds 2 days before a deadline, at 18:00", async () => {
  const owner = await createOwner();
  const partner = await addMember(owner);
  await addItem(owner, { type: "deadline", title: "Return trip form", dueAt: toInstant(getDayFromToday(3, 23, 59)) });

  for (const { email } of [owner, partner]) {
    const { page } = await openApp(email);
    await page.waitForFunction(() => fakeServices.localNotifications.scheduled.length > 0);
    const listDeliveredBy = (time) =>
      page.evaluate((instant) => {
        fakeServices.localNotifications.advanceTo(instant);
        return fakeServices.localNotifications.delivered.map(({ title, body }) => `${title} ${body}`);
      }, toInstant(time));

    assert.deepEqual(await listDeliveredBy(getDayFromToday(1, 17, 59)), []);
    assert.match((await listDeliveredBy(getDayFromToday(1, 18))).join(), /trip form/);
  }
});

test("acceptance check 7: editing an item's time moves its event in the phone's calendar", async () => {
  const owner = await createOwner();
  await addItem(owner, { type: "event", title: "Swimming", allDay: false, startAt: toInstant(getDayFromToday(2, 14)) });
  const phone = await openApp(owner.email);
  const waitForOnlyEventAt = (time) =>
    phone.page.waitForFunction(
      (instant) => fakeServices.calendar.events.map(({ schedule }) => Date.parse(schedule.startAt)).join() === instant,
      String(time.getTime()),
    );
  await phone.tap("Household", "Settings", "Calendar sync", "Home, iCloud");
  await waitForOnlyEventAt(getDayFromToday(2, 14));

  await phone.tap("Back", "Plan", "Swimming,", "Edit", "Starts:");
  await phone.fill("HH:MM", "15:30");
  await phone.tap("Done", "Save");

  await waitForOnlyEventAt(getDayFromToday(2, 15, 30));
});

function formatFeed(titles) {
  const date = format(getDayFromToday(10), "yyyyMMdd");
  const events = titles.map(
    (title) => `BEGIN:VEVENT\r\nUID:${title}\r\nDTSTART;VALUE=DATE:${date}\r\nSUMMARY:${title}\r\nEND:VEVENT\r\n`,
  );
  return `BEGIN:VCALENDAR\r\nVERSION:2.0\r\n${events.join("")}END:VCALENDAR\r\n`;
}

test("acceptance check 12: an event that a feed drops is cancelled and its reminders are cleared", async (context) => {
  let titles = ["Non-uniform day", "Choir concert"];
  const feedServer = createServer((_request, response) => response.end(formatFeed(titles))).listen(0, "127.0.0.1");
  context.after(() => feedServer.close());
  await once(feedServer, "listening");
  const owner = await createOwner(`http://127.0.0.1:${feedServer.address().port}/calendar.ics`);
  const phone = await openApp(owner.email);
  await phone.page.waitForFunction(() => fakeServices.localNotifications.scheduled.length === 2);

  titles = ["Choir concert"];
  await owner.api.refreshFeed(owner.household.schools[0].id);

  await phone.page.getByRole("button", { name: /^Non-uniform day,.*Cancelled/ }).waitFor();
  await waitUntil(
    "the server has no reminders",
    async () => (await owner.api.getReminders()).notifications.length === 0,
  );
  await phone.page.waitForFunction(() => fakeServices.localNotifications.scheduled.length === 0);
});
