import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";

import { queryDatabase } from "@bookbag/dev/stack/database";
import { findFreePort, LOOPBACK } from "@bookbag/dev/stack/ports";
import { buildServer } from "@bookbag/dev/stack/server";
import { startTemporaryBackend } from "@bookbag/dev/stack/temporaryBackend";
import { waitUntil } from "@bookbag/dev/stack/wait";

import { buildHousehold, generateEmail } from "../support/household";
import { addDeadline, makeRemindersDue } from "./support/family";
import { startPushGateway } from "./support/standIns";

let metricsAddress, gateway, backend;

before(async () => {
  const executable = await buildServer("--quiet");
  gateway = await startPushGateway();
  metricsAddress = `${LOOPBACK}:${await findFreePort()}`;
  const environment = { METRICS_ADDRESS: metricsAddress, PUSH_GATEWAY_URL: gateway.proxy.url, LOG_FILTER: "off" };
  backend = await startTemporaryBackend(executable, environment);
});

after(async () => {
  await backend?.stop();
  gateway?.stop();
});

const query = (sql) => queryDatabase(backend.options.databaseUrl, sql);

/** Returns undefined for a series that has no sample. */
async function readMetric(series) {
  const text = await (await fetch(`http://${metricsAddress}/metrics`)).text();
  const line = text.split("\n").find((line) => line.startsWith(`${series} `));
  return line && Number(line.slice(series.length));
}

test("the API's port serves no metrics", async () => {
  assert.equal((await fetch(`${backend.apiUrl}/metrics`)).status, 404);
});

test("requests are timed by route pattern", async () => {
  await fetch(`${backend.apiUrl}/items/${randomUUID()}`);
  await fetch(`${backend.apiUrl}/items/${randomUUID()}`);

  const labels = 'method="GET",route="/items/{id}",status="401"';
  assert.equal(await readMetric(`http_request_duration_seconds_bucket{${labels},le="+Inf"}`), 2);
});

test("an unknown method makes no series of its own", async () => {
  await fetch(`${backend.apiUrl}/livez`, { method: "MADEUP" });

  assert.equal(await readMetric('http_request_duration_seconds_count{method="other",route="/livez",status="405"}'), 1);
});

test("the depth and age of a queue count the jobs that wait for a worker", async (context) => {
  // No worker takes a job while this constraint fails its claim.
  await query("ALTER TABLE apalis.jobs ADD CONSTRAINT unclaimed CHECK (job_type <> 'feeds' OR lock_by IS NULL)");
  context.after(() => query("DELETE FROM apalis.jobs WHERE job_type = 'feeds'"));
  await query(
    `INSERT INTO apalis.jobs (id, job_type, job, run_at)
     SELECT hours::text, 'feeds', '', now() + make_interval(hours => hours) FROM unnest(ARRAY[-2, -1, 1]) AS hours`,
  );

  assert.equal(await readMetric('job_queue_depth{queue="feeds"}'), 2);
  assert.equal(Math.floor((await readMetric('job_queue_age_seconds{queue="feeds"}')) / 3600), 2);
  assert.equal(await readMetric('job_queue_depth{queue="attachments"}'), 0);
});

test("a pushed reminder records its lag", async () => {
  const api = await backend.signIn(generateEmail());
  await api.createHousehold(buildHousehold());
  await api.registerDevice({ token: "phone", platform: "ios" });

  await makeRemindersDue(backend.options.databaseUrl, [await addDeadline(api, "Form A")]);

  assert.equal(await waitUntil("the lag is recorded", () => readMetric("reminder_lag_seconds_count")), 1);
});
