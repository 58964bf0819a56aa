/** The phone's clock starts a week behind the server's, and catches up while the phone is offline. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { waitUntil } from "@bookbag/dev/stack/wait";
import { subWeeks } from "date-fns";

import { addItem, createOwner, endTrial, expireAccessToken, openApp, restartOffline } from "./stack";

const setOnline = ({ page }, isOnline) => page.evaluate((value) => fakeServices.network.setOnline(value), isOnline);

/** Ticks "Find wellies" offline, then lets a week pass. */
async function tickAndWaitAWeek() {
  const owner = await createOwner();
  const item = await addItem(owner, { title: "Find wellies" });
  const phone = await openApp(owner.email, subWeeks(new Date(), 1));
  const isStored = (text) => phone.page.waitForFunction((part) => JSON.stringify(localStorage).includes(part), text);
  await isStored("Find wellies");
  await setOnline(phone, false);
  await phone.page.getByRole("checkbox", { name: "Find wellies" }).tap();
  await isStored("editId");
  await phone.page.clock.setSystemTime(new Date());
  const waitForSavedTick = () =>
    waitUntil("the server has the tick", async () => (await owner.api.getItem(item.id)).state === "done");
  return { owner, item, phone, waitForSavedTick };
}

test("after a week offline and a restart, the plan shows the unsent tick and its own age", async () => {
  const { phone } = await tickAndWaitAWeek();

  await restartOffline(phone);

  await phone.page.getByRole("checkbox", { name: "Find wellies", checked: true }).waitFor();
  await phone.waitForText(/^Last updated .* 1 change saved on this phone/);
});

test("a week-old tick is sent after a restart, and keeps a newer edit of another field", async () => {
  const { owner, item, phone, waitForSavedTick } = await tickAndWaitAWeek();
  await restartOffline(phone);
  await phone.waitForText("You’re offline");
  const edit = { editId: randomUUID(), updatedAt: new Date().toISOString(), title: "Find red wellies" };
  await owner.api.updateItem(item.id, edit);

  await setOnline(phone, true);

  await waitForSavedTick();
  await phone.page.getByRole("checkbox", { name: "Find red wellies", checked: true }).waitFor();
});

test("a week-old tick is sent although the access token has expired", async () => {
  const { phone, waitForSavedTick } = await tickAndWaitAWeek();
  await expireAccessToken(phone);
  const refreshResponse = phone.page.waitForResponse(/\/auth\/refresh$/);

  await setOnline(phone, true);

  assert.equal((await refreshResponse).status(), 200);
  await waitForSavedTick();
});

test("a tick that outlasts the trial waits, and is sent once the owner subscribes", async () => {
  const { owner, phone, waitForSavedTick } = await tickAndWaitAWeek();
  await endTrial(owner);
  await setOnline(phone, true);
  await phone.tap("Just read my plan");
  await phone.waitForText("1 change saved on this phone will then be sent");

  await phone.tap("Your plan is read-only", "Subscribe");

  await waitForSavedTick();
});
