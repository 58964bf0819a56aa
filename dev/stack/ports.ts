import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

export const LOOPBACK = "127.0.0.1";

/** Binds `port` and releases it. Port 0 returns one that the system chose. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK);
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function checkPortIsFree(port: number): Promise<void> {
  await probePort(port).catch(() => {
    throw new Error(`port ${port} is in use; stop the program that listens on it (lsof -i :${port}) and try again`);
  });
}
