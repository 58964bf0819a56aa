import { buildDatabase } from "@bookbag/dev/src/demo";
import { buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { MemoryServer } from "@bookbag/dev/src/memory_server/server";
import { startSyncClient } from "@bookbag/dev/src/syncClient";
import fc from "fast-check";

const RUN_OPTIONS = { seed: 20261102, numRuns: 200 };
const HOUR_MS = 3600_000;
const initialItems = ["trip", "assembly"].map((id) => buildItem({ id, ...buildEventFields("2026-11-20") }));

const changesArbitrary = fc.oneof(
  fc.record({ title: fc.constantFrom("Trip", "Museum", "Coach") }),
  fc.record({ isDone: fc.boolean() }),
  fc.record({ isDeleted: fc.boolean() }),
  fc.record({ assigneeId: fc.constantFrom("sam", "priya", null) }),
  fc.constantFrom(buildEventFields("2026-11-23"), buildEventFields("2026-11-24", { startTime: "10:00" })),
);
const clientIndex = fc.nat(1);
const stepsArbitrary = fc.array(
  fc.oneof(
    {
      weight: 5,
      arbitrary: fc.record({ kind: fc.constant("edit"), clientIndex, itemIndex: fc.nat(1), changes: changesArbitrary }),
    },
    {
      weight: 3,
      arbitrary: fc.record({ kind: fc.constantFrom("toggleNetwork", "fetch", "loseResponse", "restart"), clientIndex }),
    },
  ),
  { maxLength: 30, size: "max" },
);

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => jest.clearAllTimers());

/** Runs `steps` on two phones that start offline, then reconnects both. */
async function runSteps(steps, clockSkewsMs) {
  const server = new MemoryServer(buildDatabase({ items: [...initialItems] }));
  const clientOptions = clockSkewsMs.map((clockSkewMs, index) => ({ clockSkewMs, userId: `user-${index}` }));
  const clients = await Promise.all(clientOptions.map((options) => startSyncClient(server, options)));
  for (const client of clients) {
    await client.fetchPlan();
    client.network.setOnline(false);
  }

  for (const { kind, clientIndex: index, itemIndex, changes } of steps) {
    const client = clients[index];
    server.database.now = new Date(server.database.now.getTime() + 60_000);
    if (kind === "edit") {
      const item = initialItems[itemIndex];
      void client.editItem(client.getItems().find(({ id }) => id === item.id) ?? item, changes);
    }
    if (kind === "toggleNetwork") client.network.setOnline(!client.network.isOnline);
    if (kind === "fetch") void client.fetchPlan();
    if (kind === "loseResponse") client.loseNextResponse();
    if (kind === "restart") {
      client.stop();
      clients[index] = await startSyncClient(server, {
        ...clientOptions[index],
        storage: client.storage,
        isOnline: client.network.isOnline,
      });
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  clients.forEach((client) => client.network.setOnline(true));
  await jest.runAllTimersAsync();
  for (const client of clients) {
    await client.fetchPlan();
    client.stop();
  }
  return { serverItems: server.database.items, clientItems: clients.map((client) => client.getItems()) };
}

test("any interleaving of two members' offline edits ends the same on the server and both phones", async () => {
  const clockSkewMs = fc.integer({ min: -HOUR_MS, max: HOUR_MS });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.tuple(clockSkewMs, clockSkewMs), async (steps, clockSkewsMs) => {
      const { serverItems, clientItems } = await runSteps(steps, clockSkewsMs);

      const expected = serverItems.filter(({ isDeleted }) => !isDeleted);
      expect(clientItems).toEqual([expected, expected]);
    }),
    RUN_OPTIONS,
  );
});

test("with accurate clocks, each field ends with its latest edit, whichever phone reconnects first", async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { serverItems } = await runSteps(steps, [0, 0]);

      const getLatestValues = (index) =>
        Object.assign({}, ...steps.filter((step) => step.itemIndex === index).map((step) => step.changes));
      expect(serverItems).toMatchObject([getLatestValues(0), getLatestValues(1)]);
    }),
    RUN_OPTIONS,
  );
});
