import { buildDatabase } from "@bookbag/dev/src/demo";
import { buildItem } from "@bookbag/dev/src/demo/plan";
import { MemoryServer } from "@bookbag/dev/src/memory_server/server";
import { startSyncClient } from "@bookbag/dev/src/syncClient";

import { getChunkedStorage } from "./chunkedStorage";
import { clearCache, clearEditQueues } from "./syncSession";

const PATCH_ROUTE = "PATCH /items/:id";
const item = buildItem();
let server;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  server = new MemoryServer(buildDatabase({ items: [item] }));
});
afterEach(() => jest.clearAllTimers());

const getServerItem = () => server.database.items[0];
const runPendingWork = () => jest.advanceTimersByTimeAsync(2000);

async function restartClient(client, options = {}) {
  await runPendingWork();
  client.stop();
  return startSyncClient(server, { storage: client.storage, ...options });
}

describe("the cache", () => {
  let client;

  beforeEach(async () => {
    client = await startSyncClient(server);
    await client.fetchPlan();
  });

  test("opens offline a month later", async () => {
    await runPendingWork();
    jest.setSystemTime(Date.now() + 31 * 24 * 3600_000);

    expect((await restartClient(client, { isOnline: false })).getItems()).toEqual([item]);
  });

  test("survives a failed refetch", async () => {
    server.failRoute("GET /plan");
    await client.fetchPlan();

    expect((await restartClient(client, { isOnline: false })).getItems()).toEqual([item]);
  });

  test("is not shown to another user", async () => {
    expect((await restartClient(client, { userId: "user-priya" })).getItems()).toEqual([]);
  });

  test.each([
    ["of another version", (json) => JSON.stringify({ ...JSON.parse(json), buster: "0" })],
    ["that is unreadable", (json) => json.slice(0, 20)],
  ])("%s is discarded", async (_description, changeJson) => {
    await runPendingWork();
    const storage = getChunkedStorage(client.storage);
    await storage.setItem("cache.user-sam", changeJson(await storage.getItem("cache.user-sam")));
    jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);

    expect((await restartClient(client)).getItems()).toEqual([]);
  });

  test("stays cleared although a write was still due", async () => {
    await client.editItem(item, { isDone: true });
    client.stop();

    await clearCache(client.storage);
    await clearEditQueues(client.storage);
    await runPendingWork();

    expect(await client.storage.getAllKeys()).toEqual([]);
  });
});

describe("the edit queue", () => {
  test("is sent in order on reconnection", async () => {
    const client = await startSyncClient(server, { isOnline: false });
    await client.editItem(item, { title: "First" });
    await client.editItem(item, { title: "Second" });

    client.network.setOnline(true);
    await runPendingWork();

    expect(server.getRequestBodies(PATCH_ROUTE)).toMatchObject([{ title: "First" }, { title: "Second" }]);
  });

  test("survives a restart", async () => {
    const client = await startSyncClient(server, { isOnline: false });
    await client.editItem(item, { isDone: true });

    await restartClient(client);
    await runPendingWork();

    expect(getServerItem().isDone).toBe(true);
  });

  test.each([401, 402, 429, 500, 503])("survives status %i and is retried", async (status) => {
    const client = await startSyncClient(server);
    const restoreRoute = server.failRoute(PATCH_ROUTE, status);
    await client.editItem(item, { isDone: true });

    restoreRoute();
    await runPendingWork();

    expect(getServerItem().isDone).toBe(true);
  });

  test("is not sent for another user", async () => {
    const client = await startSyncClient(server, { isOnline: false });
    await client.editItem(item, { isDone: true });

    await restartClient(client, { userId: "user-priya" });
    await runPendingWork();

    expect(server.getRequestBodies(PATCH_ROUTE)).toEqual([]);
  });

  test("repeats the same edit after a lost response", async () => {
    const client = await startSyncClient(server);
    client.loseNextResponse();

    await client.editItem(item, { isDone: true });
    await runPendingWork();

    const [firstBody, ...retryBodies] = server.getRequestBodies(PATCH_ROUTE);
    expect(retryBodies).toEqual([firstBody]);
  });

  test("reports a refused edit and sends the rest", async () => {
    const client = await startSyncClient(server, { isOnline: false });
    await client.editItem(buildItem({ id: "unknown" }), { isDone: true });
    await client.editItem(item, { isDone: true });

    client.network.setOnline(true);
    await runPendingWork();

    expect(client.queue.getState()).toMatchObject({ operations: [], rejections: [{ status: 404 }] });
    expect(getServerItem().isDone).toBe(true);
  });

  test("is not undone by a plan that was requested before it was sent", async () => {
    const client = await startSyncClient(server);
    await client.fetchPlan();
    server.override(
      "GET /plan",
      () => new Promise((resolve) => setTimeout(() => resolve({ items: [item], holidays: [] }), 500)),
    );
    void client.fetchPlan();

    await client.editItem(item, { isDone: true });
    await runPendingWork();

    expect(client.getItems()).toMatchObject([{ isDone: true }]);
  });
});
