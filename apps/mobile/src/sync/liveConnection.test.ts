import { connectLive } from "./liveConnection";

let sockets;
let options;
let disconnect;

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  options = {
    api: {
      liveUrl: "wss://api.bookbag.example/live",
      getAccessToken: jest.fn(async () => "current"),
      refreshAccessToken: async () => "refreshed",
    },
    openWebSocket: (url) => {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
    onReady: jest.fn(),
    onChanged: jest.fn(),
  };
  disconnect = connectLive(options);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => disconnect());

const receiveMessage = (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) });

/** Closes the newest socket and returns the delay until the next one opens. */
async function measureReconnectDelayMs(code = 1006) {
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code });
  await jest.runOnlyPendingTimersAsync();
  return Date.now() - closedAt;
}

test("the token is the first message and is not in the URL", () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe("wss://api.bookbag.example/live");
  expect(sockets[0].send.mock.calls).toEqual([['{"accessToken":"current"}']]);
});

test("a change is reported with its topics", () => {
  receiveMessage({ type: "changed", topics: ["plan", "sources"] });

  expect(options.onChanged).toHaveBeenCalledWith(["plan", "sources"]);
});

test("the delay grows with each failure, up to a minute", async () => {
  const delaysMs = [];
  for (let attempt = 0; attempt < 10; attempt++) delaysMs.push(await measureReconnectDelayMs());

  expect(delaysMs[0]).toBeLessThanOrEqual(1000);
  expect(delaysMs[9]).toBeGreaterThanOrEqual(30_000);
  expect(delaysMs[9]).toBeLessThanOrEqual(60_000);
});

test("a reconnection asks for a refetch and resets the delay", async () => {
  for (let attempt = 0; attempt < 5; attempt++) await measureReconnectDelayMs();

  receiveMessage({ type: "ready" });

  expect(options.onReady).toHaveBeenCalledTimes(1);
  expect(await measureReconnectDelayMs()).toBeLessThanOrEqual(1000);
});

test("a refused token is refreshed before reconnecting", async () => {
  await measureReconnectDelayMs(4401);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"refreshed"}');
});

test("a failure to get a token is retried", async () => {
  options.api.getAccessToken.mockRejectedValueOnce(new Error("Network Error"));

  await measureReconnectDelayMs();
  await jest.runOnlyPendingTimersAsync();

  expect(sockets).toHaveLength(2);
});

test("a removed member's app refetches the household", async () => {
  await measureReconnectDelayMs(4403);

  expect(options.onChanged).toHaveBeenCalledWith(["household"]);
});

test("it does not reconnect after being disconnected", async () => {
  disconnect();
  await measureReconnectDelayMs();

  expect(sockets).toHaveLength(1);
});
