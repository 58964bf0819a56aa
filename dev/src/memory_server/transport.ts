import type { HttpAdapter } from "@bookbag/api";
import axios, { AxiosError } from "axios";

import type { MemoryServer } from "./server";

/** An axios transport that calls `server` in process, and fails as a network does while `isOnline()` is false. */
export function createHttpAdapter(server: MemoryServer, isOnline: () => boolean): HttpAdapter {
  return async (config) => {
    if (!isOnline()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const { status, body } = await server.handle({
      method: String(config.method).toUpperCase(),
      url: axios.getUri({ url: config.url, params: config.params }),
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    });
    // Serialising keeps the app from sharing objects with the database.
    const data = typeof body === "string" || config.responseType === "arraybuffer" ? body : JSON.stringify(body);
    const response = { status, statusText: "", headers: {}, config, data };
    if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
}

/** The part of a WebSocket that the app uses, connected to `server` in process. */
export function openMemorySocket(server: MemoryServer): WebSocket {
  let disconnect: (() => void) | undefined;
  const socket = {
    onopen: null as (() => void) | null,
    onmessage: null as ((event: { data: string }) => void) | null,
    send() {
      disconnect ??= server.connect((data) => socket.onmessage?.({ data }));
    },
    close: () => disconnect?.(),
  };
  queueMicrotask(() => socket.onopen?.());
  return socket as unknown as WebSocket;
}
