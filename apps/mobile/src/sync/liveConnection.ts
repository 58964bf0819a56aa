/** The WebSocket on which the server announces changes. */
import type { Api, Topic } from "@bookbag/api";

import { getBackoffDelayMs } from "./backoff";

const CLOSE_UNAUTHENTICATED = 4401;
const CLOSE_NOT_A_MEMBER = 4403;

type ServerMessage = { type: "ready" } | { type: "changed"; topics: Topic[] };

export interface LiveConnectionOptions {
  api: Pick<Api, "liveUrl" | "getAccessToken" | "refreshAccessToken">;
  openWebSocket: (url: string) => WebSocket;
  /** Called on each connection, since changes may have been missed before it. */
  onReady: () => void;
  onChanged: (topics: Topic[]) => void;
}

/** Connects, and reconnects with backoff, until the returned function is called. */
export function connectLive({ api, openWebSocket, onReady, onChanged }: LiveConnectionOptions): () => void {
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isTokenRefused = false;
  let isStopped = false;

  function scheduleConnect() {
    if (!isStopped) retryTimer = setTimeout(() => void connect(), getBackoffDelayMs(failureCount++));
  }

  function handleMessage(data: string) {
    const message = JSON.parse(data) as ServerMessage;
    if (message.type === "changed") onChanged(message.topics);
    if (message.type === "ready") {
      failureCount = 0;
      onReady();
    }
  }

  function handleClose(code: number | undefined) {
    isTokenRefused = code === CLOSE_UNAUTHENTICATED;
    // Fetching the household is how the app learns that its user has been removed.
    if (code === CLOSE_NOT_A_MEMBER) onChanged(["household"]);
    scheduleConnect();
  }

  async function connect() {
    try {
      const accessToken = await (isTokenRefused ? api.refreshAccessToken() : api.getAccessToken());
      isTokenRefused = false;
      if (isStopped) return;
      socket = openWebSocket(api.liveUrl);
      // The token is a message, because proxies log URLs.
      socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
      socket.onmessage = ({ data }) => handleMessage(String(data));
      socket.onclose = ({ code }) => handleClose(code);
    } catch {
      scheduleConnect();
    }
  }

  void connect();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    socket?.close();
  };
}
