/** Loopback stand-ins for the HTTP services that the server calls, each behind a fault proxy. */
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer, json } from "node:stream/consumers";

import { LOOPBACK } from "@bookbag/dev/stack/ports";
import { addDays, format } from "date-fns";

import { startFaultProxy } from "./faultProxy";

export const FEED_EVENT_TITLE = "Choir concert";

async function startStandIn(handleRequest: (...args: Parameters<RequestListener>) => unknown) {
  const server = createServer(async (request, response) => {
    try {
      await handleRequest(request, response);
    } catch {
      // The client was killed in the middle of its request.
      response.destroy();
    }
  });
  await once(server.listen(0, LOOPBACK), "listening");
  const proxy = await startFaultProxy((server.address() as AddressInfo).port);
  return {
    proxy,
    stop(): void {
      proxy.stop();
      server.close().closeAllConnections();
    },
  };
}

/** Speaks Gorush's API. It takes each push at once, and answers when `delayAnswer` resolves. */
export async function startPushGateway(delayAnswer?: () => Promise<unknown>) {
  const messages: string[] = [];
  const standIn = await startStandIn(async (request, response) => {
    const { notifications } = (await json(request)) as { notifications: { message: string }[] };
    messages.push(...notifications.map(({ message }) => message));
    await delayAnswer?.();
    response.end(JSON.stringify({ counts: notifications.length, logs: [] }));
  });
  return {
    ...standIn,
    countPushes: (title: string) => messages.filter((message) => message.includes(title)).length,
  };
}

/** Serves a calendar with one event, ten days from now. */
export function startFeedHost() {
  const start = `DTSTART;VALUE=DATE:${format(addDays(new Date(), 10), "yyyyMMdd")}`;
  const event = ["BEGIN:VEVENT", "UID:1", start, `SUMMARY:${FEED_EVENT_TITLE}`, "END:VEVENT"];
  const calendar = ["BEGIN:VCALENDAR", "VERSION:2.0", ...event, "END:VCALENDAR", ""].join("\r\n");
  return startStandIn((_request, response) => response.end(calendar));
}

/** Answers S3's PutObject only. `npm run test:s3` tests against a real server. */
export async function startObjectStore() {
  const objects = new Map<string, Buffer>();
  const standIn = await startStandIn(async (request, response) => {
    objects.set(request.url ?? "", await buffer(request));
    response.setHeader("ETag", '"1"').end();
  });
  return { ...standIn, hasObject: (content: Buffer) => [...objects.values()].some((object) => object.equals(content)) };
}
