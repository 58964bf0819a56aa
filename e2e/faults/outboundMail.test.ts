/** Users' text stays text in the mail that a relay receives. */
import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { buildServer } from "@bookbag/dev/stack/server";
import { startTemporaryBackend } from "@bookbag/dev/stack/temporaryBackend";

import { buildHousehold, generateEmail } from "../support/household";

let backend;

before(async () => {
  backend = await startTemporaryBackend(await buildServer("--quiet"));
});

after(() => backend?.stop());

async function receiveInvite(householdFields) {
  const api = await backend.signIn(generateEmail());
  await api.createHousehold({ ...buildHousehold(), ...householdFields });
  const email = generateEmail();
  await api.createInvite({ email, role: "adult" });
  return backend.mailbox.takeMail(email);
}

test("a name with a line break adds no header", async () => {
  const mail = await receiveInvite({ displayName: "Siân\r\nCc: a@example.com" });

  assert.equal(mail.subject, "Siân Cc: a@example.com has invited you to Bookbag");
});

test("a name in the syntax of an encoded word is not decoded in the subject", async () => {
  const mail = await receiveInvite({ displayName: "=?utf-8?B?QmFuaw==?=" });

  assert.match(mail.subject, /utf-8\?B\?QmFuaw/);
});

test("markup and a leading dot in a name stay as typed in the body", async () => {
  const mail = await receiveInvite({ displayName: ".Sam", name: '<a href="x">Us</a> =41' });

  assert.ok(mail.text.startsWith('.Sam has invited you to join <a href="x">Us</a> =41 on Bookbag'), mail.text);
  assert.ok(!mail.html);
});
