import assert from "node:assert/strict";
import { test } from "node:test";

import { waitUntil } from "@bookbag/dev/stack/wait";
import { format } from "date-fns";

import { generateEmail } from "../support/household";
import { createOwner, forwardEmail, getDayFromToday, openApp, toInstant } from "./stack";

test("acceptance check 1: setup shows an 8-character alias, then the empty plan", async () => {
  const phone = await openApp(generateEmail());

  await phone.fill("Your name", "Sam");
  await phone.fill("First name", "Amy");
  await phone.tap("Year group", "Year 3");
  await phone.fill("School name", "Oakfield Primary");
  await phone.tap("Start 7-day");

  await phone.waitForText(/^h-[a-z0-9]{8}\W*@/);
  await phone.tap("Go to my plan");
  await phone.waitForText("Nothing yet — forward a school email or snap a letter");
});

test("acceptance check 2: a forwarded email becomes Amy's event and deadline", async () => {
  const owner = await createOwner();
  const phone = await openApp(owner.email);
  await phone.waitForText("Nothing yet");
  const [tripDay, paymentDay] = [getDayFromToday(14), getDayFromToday(7, 23, 59)];

  await forwardEmail(owner, `Year 3 trip ${format(tripDay, "EEE d MMM")}, £5 by ${format(paymentDay, "d MMM")}`);

  await phone.page.getByRole("button", { name: /trip, Event, Amy/ }).waitFor();
  await phone.page.getByRole("button", { name: /£5.*, Deadline, Amy/ }).waitFor();
  const { items } = await owner.api.getPlan();
  assert.deepEqual(
    items.map((item) => [item.type, item.state, toInstant(new Date(item.startAt ?? item.dueAt))]),
    [
      ["deadline", "confirmed", toInstant(paymentDay)],
      ["event", "confirmed", toInstant(tripDay)],
    ],
  );
  await phone.tap("Sources");
  await phone.waitForText("Done · 2 items");
});

test("acceptance check 3: an email from a non-member creates no source", async () => {
  const owner = await createOwner();

  await assert.rejects(forwardEmail({ ...owner, email: generateEmail() }, "Disco on Friday"), { responseCode: 550 });

  assert.deepEqual((await owner.api.listSources()).sources, []);
  const phone = await openApp(owner.email);
  await phone.tap("Sources");
  await phone.page.getByRole("button", { name: "Forward an email" }).waitFor();
});

test("acceptance check 4: a blurred photo asks for a retake and uploads nothing", async () => {
  const owner = await createOwner();
  const phone = await openApp(owner.email);
  await phone.page.evaluate(() => (fakeServices.textRecognition.lines = ["De r par", "tr p  F i"]));

  await phone.tap("Snap a letter", "Take a photo", "Use this page", "Upload");

  await phone.waitForText("Please retake the photo");
  assert.deepEqual((await owner.api.listSources()).sources, []);
});

test("a snapped letter is uploaded and read", async () => {
  const owner = await createOwner();
  const phone = await openApp(owner.email);
  const lines = [`Year 3 disco is on ${format(getDayFromToday(5), "EEEE d MMMM")}.`];
  await phone.page.evaluate((lines) => (fakeServices.textRecognition.lines = lines), lines);

  await phone.tap("Snap a letter", "Take a photo", "Use this page", "Upload");

  await phone.waitForText("Done · 1 item");
});

test("acceptance check 5: accepting an unsure item confirms it and lowers the banner's count", async () => {
  const owner = await createOwner();
  const [discoDay, fairDay] = [5, 9].map((dayCount) => format(getDayFromToday(dayCount), "d MMMM"));
  await forwardEmail(owner, `Disco - ${discoDay} (tbc)\nBook fair - ${fairDay} (tbc)`);
  const phone = await openApp(owner.email);

  await phone.tap("Needs review · 2", "Accept: Disco", "Back");

  await phone.waitForText("Needs review · 1");
  await waitUntil("the server has the accepted item", async () => {
    const { items } = await owner.api.getPlan();
    return items.some((item) => item.title === "Disco" && item.state === "confirmed" && item.confidence < 0.8);
  });
});

test("acceptance check 8: a question that no source answers gets the can't-find reply", async () => {
  const owner = await createOwner();
  await forwardEmail(owner, `Year 3 trip ${format(getDayFromToday(14), "EEE d MMM")}`);
  const phone = await openApp(owner.email);
  await phone.waitForText("Year 3 trip");

  await phone.tap("Ask");
  await phone.fill("Your question", "When does term end?");
  await phone.tap("Send");

  await phone.waitForText(/I can.t find that in your school updates\./);
  assert.equal(await phone.page.getByRole("button", { name: /^View source/ }).count(), 0);
});

test("an answer's citation opens its letter", async () => {
  const owner = await createOwner();
  await forwardEmail(owner, `Year 3 trip ${format(getDayFromToday(14), "EEE d MMM")}\n\nBest wishes, Mrs Okafor`);
  const phone = await openApp(owner.email);
  await phone.waitForText("Year 3 trip");

  await phone.tap("Ask");
  await phone.fill("Your question", "When is Amy's trip?");
  await phone.tap("Send", "View source");

  await phone.waitForText("Mrs Okafor");
});
