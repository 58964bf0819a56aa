/** One run of 1,000 letters, 1,000 edits and 200 reminders, through 20 SIGKILLs and a crash of PostgreSQL. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { ApiError } from "@bookbag/api";
import { waitUntil } from "@bookbag/dev/stack/wait";

import { startCluster } from "./support/cluster";
import { addDeadline, addTodo, ATTACHMENT, buildLetter, createOwner, makeRemindersDue } from "./support/family";
import { startPostgres } from "./support/postgres";
import { startPushGateway } from "./support/standIns";

const HOUSEHOLD_COUNT = 10;
/** Each round has one SIGKILL. */
const ROUND_COUNT = 20;
const DATABASE_CRASH_ROUND = 10;
/** For each household: this many letters, and as many edits. */
const WRITES_PER_ROUND = 5;
const LETTERS_PER_ROUND = HOUSEHOLD_COUNT * WRITES_PER_ROUND;
const LETTER_COUNT = LETTERS_PER_ROUND * ROUND_COUNT;
const ORPHAN_TIMEOUT_MS = 60_000;
const BACKLOG_TIMEOUT_MS = 600_000;
/** Keeps pushes in flight for long enough that a SIGKILL can interrupt them. */
const GATEWAY_DELAY_MS = 300;

let postgres, gateway, cluster, families, lastKillAt;
let acceptedLetterCount = 0;
let failedAttemptCount = 0;

const listIndexes = (count) => [...Array(count).keys()];

function isTemporaryFailure(error) {
  if (error instanceof ApiError) return error.isNetworkError || error.status >= 500;
  return !(error.responseCode >= 500);
}

/** Tries each server in turn until one acknowledges, as a mail server and the app's edit queue do. */
async function sendUntilAcknowledged(firstServerIndex, send) {
  let attemptIndex = firstServerIndex;
  await waitUntil(
    "a server acknowledges the write",
    async () => {
      try {
        await send(attemptIndex++ % 2);
        return true;
      } catch (error) {
        if (!isTemporaryFailure(error)) throw error;
        failedAttemptCount += 1;
        return false;
      }
    },
    BACKLOG_TIMEOUT_MS,
  );
}

async function createFamily() {
  const owner = await createOwner(cluster);
  const deadlines = [];
  while (deadlines.length < ROUND_COUNT) deadlines.push(await addDeadline(owner.apis[0], `Form ${randomUUID()}`));
  return { owner, deadlines, todo: await addTodo(owner.apis[0]), edits: [] };
}

/** Every other letter has an attachment, so that the faults interrupt jobs as well as deliveries. */
async function sendLetters({ owner }, round) {
  for (const offset of listIndexes(WRITES_PER_ROUND)) {
    const index = round * WRITES_PER_ROUND + offset;
    const letter = { ...buildLetter(owner, index), attachments: index % 2 === 0 ? [ATTACHMENT] : [] };
    await sendUntilAcknowledged(offset, (serverIndex) => cluster.servers[serverIndex].sendMail(letter));
    acceptedLetterCount += 1;
  }
}

async function sendEdits({ owner, todo, edits }) {
  for (const offset of listIndexes(WRITES_PER_ROUND)) {
    const edit = { editId: randomUUID(), updatedAt: new Date().toISOString(), notes: `Edit ${edits.length}` };
    await sendUntilAcknowledged(offset, (serverIndex) => owner.apis[serverIndex].updateItem(todo.id, edit));
    edits.push(edit);
  }
}

/** The fault comes at another point of each round. */
async function injectFault(round) {
  const letterCountAtFault = round * LETTERS_PER_ROUND + 1 + round;
  await waitUntil("the round is under way", () => acceptedLetterCount >= letterCountAtFault, BACKLOG_TIMEOUT_MS);
  if (round === DATABASE_CRASH_ROUND) await postgres.crashAndRestart();
  const server = cluster.servers[round % 2];
  await server.stop("SIGKILL");
  lastKillAt = new Date();
  await server.start();
}

before(async () => {
  postgres = await startPostgres();
  gateway = await startPushGateway(() => sleep(GATEWAY_DELAY_MS));
  cluster = await startCluster({ PUSH_GATEWAY_URL: gateway.proxy.url }, postgres.url);
  families = await Promise.all(listIndexes(HOUSEHOLD_COUNT).map(createFamily));
  for (const round of listIndexes(ROUND_COUNT)) {
    const dueItems = families.map((family) => family.deadlines[round]);
    await makeRemindersDue(cluster.databaseUrl, dueItems);
    const writes = families.flatMap((family) => [sendLetters(family, round), sendEdits(family)]);
    await Promise.all([injectFault(round), ...writes]);
  }
});

after(async () => {
  await cluster?.stop();
  gateway?.stop();
  await postgres?.stop();
});

test("the faults interrupted writes", (context) => {
  context.diagnostic(`${failedAttemptCount} attempts failed and were retried`);
  assert.ok(failedAttemptCount > 0);
});

test("orphaned jobs resume within a minute", async (context) => {
  const countOrphans = () =>
    cluster.countRows("apalis.jobs WHERE status IN ('Queued', 'Running') AND lock_at < $1", [lastKillAt]);
  const orphanCount = await countOrphans();
  context.diagnostic(`${orphanCount} jobs were orphaned at the end of the run`);

  const timeoutMs = lastKillAt.getTime() + ORPHAN_TIMEOUT_MS - Date.now();
  if (orphanCount > 0) await waitUntil("no job is orphaned", async () => (await countOrphans()) === 0, timeoutMs);
});

test("each accepted letter is one processed source with one item", async () => {
  const isBacklogEmpty = async () => (await cluster.countRows("source WHERE status = 'processing'")) === 0;
  await waitUntil("no source is processing", isBacklogEmpty, BACKLOG_TIMEOUT_MS);

  const summary = await cluster.query(
    `SELECT status, count(*)::int AS "sourceCount", count(DISTINCT (household_id, subject))::int AS "letterCount",
         (SELECT count(*)::int FROM plan_item WHERE source_id = source.id) AS "itemsPerSource"
     FROM source WHERE kind = 'email' GROUP BY status, "itemsPerSource"`,
  );

  assert.deepEqual(summary, [
    { status: "done", sourceCount: LETTER_COUNT, letterCount: LETTER_COUNT, itemsPerSource: 1 },
  ]);
});

test("each acknowledged edit is stored", async () => {
  for (const { owner, todo, edits } of families) {
    const editIds = edits.map((edit) => edit.editId);
    assert.equal(await cluster.countRows("plan_item_edit WHERE edit_id = ANY ($1)", [editIds]), edits.length);
    assert.equal((await owner.apis[0].getItem(todo.id)).notes, edits.at(-1).notes);
  }
});

test("no reminder is lost", async (context) => {
  const isEverySent = async () => (await cluster.countRows("reminder WHERE NOT sent AND fire_at <= now()")) === 0;
  await waitUntil("every due reminder is marked as sent", isEverySent);

  const pushCounts = families.flatMap(({ deadlines }) => deadlines.map(({ title }) => gateway.countPushes(title)));

  context.diagnostic(`${pushCounts.filter((count) => count > 1).length} of ${pushCounts.length} reminders repeated`);
  assert.equal(pushCounts.filter((count) => count === 0).length, 0);
});
