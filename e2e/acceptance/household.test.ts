import assert from "node:assert/strict";
import { test } from "node:test";

import { waitUntil } from "@bookbag/dev/stack/wait";
import { format } from "date-fns";

import { generateEmail } from "../support/household";
import { addItem, addMember, createOwner, endTrial, forwardEmail, getDayFromToday, openApp } from "./stack";

test("acceptance check 9: an invite beyond 4 members and 1 pending invite is refused", async () => {
  const owner = await createOwner();
  for (let count = 0; count < 3; count++) await addMember(owner);
  await owner.api.createInvite({ email: generateEmail(), role: "helper" });
  const phone = await openApp(owner.email);

  await phone.tap("Household", "Invite an adult");
  await phone.fill("Their email address", generateEmail());
  await phone.tap("Send invite");

  await phone.waitForText("up to 5 adults");
  assert.equal((await owner.api.getHousehold()).invites.length, 1);
});

test("acceptance check 10: after the trial the paywall appears and the plan is read-only", async () => {
  const owner = await createOwner();
  await addItem(owner, { title: "Find wellies" });
  await endTrial(owner);
  const phone = await openApp(owner.email);

  await phone.waitForText("Restore purchases");
  await phone.tap("Just read my plan");

  assert.ok(await phone.page.getByRole("checkbox", { name: "Find wellies" }).isDisabled());
  await phone.tap("Find wellies, To-do");
  assert.ok(await phone.page.getByRole("button", { name: "Edit" }).isDisabled());
});

test("subscribing reads the letters that were waiting", async () => {
  const owner = await createOwner();
  await endTrial(owner);
  await forwardEmail(owner, `Year 3 trip ${format(getDayFromToday(14), "EEE d MMM")}`);
  const phone = await openApp(owner.email);
  await phone.waitForText("1 letter waiting");

  await phone.tap("Subscribe");

  await phone.waitForText("Year 3 trip");
});

test("acceptance check 11: a tick made in airplane mode reaches the server and a second member's phone", async () => {
  const owner = await createOwner();
  const partner = await addMember(owner);
  const item = await addItem(owner, { title: "Find wellies" });
  const [firstPhone, secondPhone] = [await openApp(owner.email), await openApp(partner.email)];
  await firstPhone.waitForText("Find wellies");
  await secondPhone.waitForText("Find wellies");

  await firstPhone.page.context().setOffline(true);
  await firstPhone.page.getByRole("checkbox", { name: "Find wellies" }).tap();
  await firstPhone.page.getByRole("checkbox", { name: "Find wellies", checked: true }).waitFor();
  assert.equal((await owner.api.getItem(item.id)).state, "confirmed");
  await firstPhone.page.context().setOffline(false);

  await waitUntil("the server has the tick", async () => (await owner.api.getItem(item.id)).state === "done");
  await secondPhone.waitForText("Done by Sam");
});

test("a removed member's phone drops the plan at once", async () => {
  const owner = await createOwner();
  const partner = await addMember(owner);
  await addItem(owner, { title: "Find wellies" });
  const phone = await openApp(partner.email);
  await phone.waitForText("Find wellies");

  await owner.api.removeMember(partner.household.memberId);

  await phone.waitForText("I have an invite");
  await phone.page.waitForFunction(() => !JSON.stringify(localStorage).includes("Find wellies"));
});
