/** Processes that are stopped at a known point of their work. */
import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { describe, test } from "node:test";

import { connectToDatabase } from "@bookbag/dev/stack/database";
import { LOOPBACK } from "@bookbag/dev/stack/ports";
import { waitUntil } from "@bookbag/dev/stack/wait";

import { startCluster } from "./support/cluster";
import { addDeadline, addTodo, ATTACHMENT, buildLetter, createOwner, makeRemindersDue } from "./support/family";
import { startPushGateway } from "./support/standIns";

const BLOCKED_SESSIONS = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
const ORPHAN_TIMEOUT_MS = 60_000;

async function startTestCluster(context, environment) {
  const cluster = await startCluster(environment);
  context.after(() => cluster.stop());
  return cluster;
}

async function isServing(server) {
  return (await fetch(`${server.apiUrl}/livez`).catch(() => null)) !== null;
}

describe("SIGKILL", () => {
  test("a push that the gateway took but did not answer is repeated once, by the other process", async (context) => {
    const { promise: answer, resolve: allowAnswers } = Promise.withResolvers();
    const gateway = await startPushGateway(() => answer);
    context.after(() => gateway.stop());
    const cluster = await startTestCluster(context, { PUSH_GATEWAY_URL: gateway.proxy.url });
    const { apis } = await createOwner(cluster);
    const deadline = await addDeadline(apis[0], "Form A");
    const [sender, successor] = cluster.servers;
    await successor.stop("SIGKILL");
    await makeRemindersDue(cluster.databaseUrl, [deadline]);
    await waitUntil("the gateway has the push", () => gateway.countPushes(deadline.title));

    await sender.stop("SIGKILL");
    allowAnswers();
    await successor.start();

    await waitUntil("the reminder is marked as sent", () => cluster.countRows("reminder WHERE sent"));
    assert.equal(gateway.countPushes(deadline.title), 2);
  });

  test("a job in progress is resumed within a minute, by the other process", async (context) => {
    const cluster = await startTestCluster(context);
    const owner = await createOwner(cluster);
    const [receiver, successor] = cluster.servers;
    await successor.stop("SIGKILL");
    const lockHolder = await connectToDatabase(cluster.databaseUrl);
    await lockHolder.query("BEGIN; LOCK TABLE plan_item_source");
    await receiver.sendMail({ ...buildLetter(owner, 0), attachments: [ATTACHMENT] });
    await waitUntil("the job waits for the lock", () => cluster.countRows(BLOCKED_SESSIONS));

    await receiver.stop("SIGKILL");
    await lockHolder.end();
    await successor.start();

    await waitUntil(
      "the letter is processed",
      () => cluster.countRows("source WHERE status = 'done'"),
      ORPHAN_TIMEOUT_MS,
    );
    assert.equal(await cluster.countRows("plan_item"), 1);
  });
});

describe("SIGTERM", () => {
  test("a request and a letter in progress are completed before the process exits", async (context) => {
    const cluster = await startTestCluster(context);
    const owner = await createOwner(cluster);
    const [server] = cluster.servers;
    const lockHolder = await connectToDatabase(cluster.databaseUrl);
    await lockHolder.query("BEGIN; SELECT FROM household FOR UPDATE");
    const writes = Promise.all([addTodo(owner.apis[0]), server.sendMail(buildLetter(owner, 0))]);
    await waitUntil("both writes wait for the lock", async () => (await cluster.countRows(BLOCKED_SESSIONS)) === 2);

    const exit = server.stop("SIGTERM");
    await waitUntil("the server refuses new requests", async () => !(await isServing(server)));
    await lockHolder.end();
    await Promise.all([writes, exit]);

    assert.equal(server.getExitCode(), 0);
    await waitUntil("the letter is processed", async () => (await owner.apis[1].getPlan()).items.length === 2);
  });

  test("a client that stalls in its request does not keep the process alive", async (context) => {
    const [server] = (await startTestCluster(context)).servers;
    const client = connect(server.httpPort, LOOPBACK).on("error", () => {});
    const headers = ["Host: localhost", "Content-Type: application/json", "Content-Length: 99", "Expect: 100-continue"];
    client.write(["POST /auth/email HTTP/1.1", ...headers, "", ""].join("\r\n"));
    await once(client, "data");

    void server.stop("SIGTERM");

    await waitUntil("the process exits with status 0", () => server.getExitCode() === 0);
  });
});
