import type { MemoryServer } from "@bookbag/dev/src/memory_server/server";
import type { Page, Request } from "playwright-core";

export const API_URL = "http://api.bookbag.example";

async function readBody(request: Request): Promise<unknown> {
  const bytes = request.postDataBuffer();
  if (!bytes) return undefined;
  const content = new Response(new Uint8Array(bytes), { headers: request.headers() });
  return request.headers()["content-type"]?.startsWith("multipart/") ? content.formData() : content.json();
}

function encodeBody(body: unknown): string | Buffer | undefined {
  if (body instanceof ArrayBuffer) return Buffer.from(body);
  return typeof body === "string" ? body : JSON.stringify(body);
}

/** Answers the page's requests to `API_URL` from `server`, without a socket. */
export async function connectMemoryServer(page: Page, server: MemoryServer, isOnline: () => boolean): Promise<void> {
  await page.route(`${API_URL}/**`, async (route, request) => {
    if (!isOnline()) return route.abort("internetdisconnected");
    const { status, body } = await server.handle({
      method: request.method(),
      url: request.url().slice(API_URL.length),
      body: await readBody(request),
    });
    await route.fulfill({ status, body: encodeBody(body) });
  });
  await page.routeWebSocket(/\/live$/, (socket) => {
    socket.onMessage(() => socket.onClose(server.connect((message) => socket.send(message))));
  });
}
