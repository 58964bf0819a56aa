/** What must hold across processes, because it lives in the database and not in one process's memory. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";

import { waitUntil } from "@bookbag/dev/stack/wait";

import { generateEmail } from "../support/household";
import { startCluster } from "./support/cluster";
import { addDeadline, addTodo, createOwner, makeRemindersDue } from "./support/family";
import { startPostgres } from "./support/postgres";
import { startPushGateway } from "./support/standIns";

let postgres, gateway, cluster;

before(async () => {
  postgres = await startPostgres();
  gateway = await startPushGateway();
  cluster = await startCluster({ PUSH_GATEWAY_URL: gateway.proxy.url }, postgres.url);
});

after(async () => {
  await cluster?.stop();
  gateway?.stop();
  await postgres?.stop();
});

/** Sends all the requests at once, alternating between the servers, and counts them by outcome. */
async function countOutcomes({ apis }, requestCount, send) {
  const requests = Array.from({ length: requestCount }, (_, index) => send(apis[index % 2]));
  const counts = {};
  for (const result of await Promise.allSettled(requests)) {
    const outcome = result.status === "fulfilled" ? "accepted" : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Returns a function that waits for the socket's next message. */
async function openSocket(context, api) {
  const accessToken = await api.getAccessToken();
  const messages = [];
  const socket = new WebSocket(api.liveUrl);
  context.after(() => socket.close());
  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onmessage = ({ data }) => messages.push(JSON.parse(data));
  const takeMessage = () => waitUntil("the socket has a message", () => messages.shift());
  assert.deepEqual(await takeMessage(), { type: "ready" });
  return takeMessage;
}

test("an edit through one process reaches a WebSocket on the other", async (context) => {
  const { apis } = await createOwner(cluster);
  const todo = await addTodo(apis[0]);
  const takeMessage = await openSocket(context, apis[1]);

  await apis[0].updateItem(todo.id, { editId: randomUUID(), updatedAt: new Date().toISOString(), isDone: true });

  assert.deepEqual(await takeMessage(), { type: "changed", topics: ["plan"] });
});

test("an address gets five sign-in codes an hour", async () => {
  const email = generateEmail();

  const counts = await countOutcomes(await createOwner(cluster), 12, (api) => api.requestSignInCode(email));

  assert.deepEqual(counts, { accepted: 5, rate_limited: 7 });
});

test("a household has five members and pending invites", async () => {
  const invite = (api) => api.createInvite({ email: generateEmail(), role: "adult" });

  const counts = await countOutcomes(await createOwner(cluster), 10, invite);

  assert.deepEqual(counts, { accepted: 4, member_limit_reached: 6 });
});

test("a member has thirty questions a day", async () => {
  const counts = await countOutcomes(await createOwner(cluster), 36, (api) => api.askQuestion("When is the trip?"));

  assert.deepEqual(counts, { accepted: 30, daily_limit_reached: 6 });
});

test("a reminder is pushed by one process only", async () => {
  const { apis } = await createOwner(cluster);
  const deadline = await addDeadline(apis[0], "Form A");

  await makeRemindersDue(cluster.databaseUrl, [deadline]);
  await waitUntil("the reminder is marked as sent", () => cluster.countRows("reminder WHERE sent"));

  assert.equal(gateway.countPushes(deadline.title), 1);
});

test("an open WebSocket is told to refetch everything after PostgreSQL restarts", async (context) => {
  const takeMessage = await openSocket(context, (await createOwner(cluster)).apis[1]);

  await postgres.crashAndRestart();

  assert.deepEqual(await takeMessage(), { type: "changed", topics: ["plan", "sources", "household"] });
});
