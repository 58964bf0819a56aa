/** A TCP proxy that makes the loopback service behind it fail on demand. */
import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { LOOPBACK } from "@bookbag/dev/stack/ports";

/** A service that is `down` resets each connection. One that is `hanging` accepts it and never answers. */
export type Fault = "down" | "hanging";
export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

export async function startFaultProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  const hangingSockets = new Set<Socket>();
  let fault: Fault | null = null;
  let failedConnectionCount = 0;

  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on("error", () => {});
    socket.on("close", () => [sockets, hangingSockets].forEach((set) => set.delete(socket)));
    if (fault === null) return void pipeline(socket, connect(targetPort, LOOPBACK), socket, () => {});
    failedConnectionCount += 1;
    if (fault === "down") socket.resetAndDestroy();
    else hangingSockets.add(socket.resume());
  });
  await once(server.listen(0, LOOPBACK), "listening");
  const { port } = server.address() as AddressInfo;
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    port,
    url: `http://${LOOPBACK}:${port}`,
    /** Closes the open connections, so that no pooled one escapes the fault. */
    startFault(newFault: Fault): void {
      fault = newFault;
      failedConnectionCount = 0;
      closeConnections();
    },
    /** A hanging connection stays open, so only the client's own timeout ends it. */
    endFault: () => void (fault = null),
    countFailedConnections: () => failedConnectionCount,
    countHangingConnections: () => hangingSockets.size,
    stop(): void {
      server.close();
      closeConnections();
    },
  };
}
