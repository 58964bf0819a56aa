/** The app in a browser, on the real server with real SMTP and PostgreSQL. */
import { randomUUID } from "node:crypto";
import { after, afterEach, before } from "node:test";

import type { Api, Household, NewItem, PlanItem } from "@bookbag/api";
import { queryDatabase } from "@bookbag/dev/stack/database";
import { buildServer } from "@bookbag/dev/stack/server";
import { startTemporaryBackend, type TemporaryBackend } from "@bookbag/dev/stack/temporaryBackend";
import { TZDate } from "@date-fns/tz";
import { addDays, set } from "date-fns";
import type { Browser } from "playwright-core";

import { launchBrowser, openPhonePage, servePreview } from "../support/browser";
import { createControls, type Controls } from "../support/controls";
import { buildHousehold, generateEmail } from "../support/household";

export interface Parent {
  email: string;
  api: Api;
  household: Household;
}

let backend: TemporaryBackend;
let browser: Browser;
let preview: Awaited<ReturnType<typeof servePreview>>;

before(async () => {
  // Feeds are fetched only from a test's own loopback server.
  backend = await startTemporaryBackend(await buildServer("--quiet"), { FEED_ALLOWED_NETWORKS: "127.0.0.1/32" });
  preview = await servePreview();
  browser = await launchBrowser();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

after(async () => {
  await browser.close();
  preview.close();
  await backend.stop();
});

/** A time of day in the household's zone, `dayCount` days from today. */
export function getDayFromToday(dayCount: number, hours = 0, minutes = 0): TZDate {
  return set(addDays(TZDate.tz("Europe/London"), dayCount), { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function toInstant(date: Date): string {
  return new Date(date.getTime()).toISOString();
}

/** Opens the app on a new phone and signs in by emailed code. With `startTime`, the phone's clock starts there. */
export async function openApp(email: string, startTime?: Date): Promise<Controls> {
  const phone = createControls(await openPhonePage(browser));
  if (startTime) await phone.page.clock.setSystemTime(startTime);
  await phone.page.goto(`${preview.url}/?api=${backend.apiUrl}`);
  await phone.tap("Continue with email");
  await phone.typeInFocusedField("Email address", email);
  await phone.tap("Send me a code");
  await phone.typeInFocusedField("6-digit code", await backend.mailbox.takeCode(email));
  return phone;
}

/** Closes the app and opens it again in airplane mode. `fakeServices.network.setOnline(true)` reconnects it. */
export async function restartOffline({ page }: Controls): Promise<void> {
  await page.route(`${backend.apiUrl}/**`, async (route) =>
    (await page.evaluate(() => fakeServices.network.isOnline)) ? route.fallback() : route.abort("internetdisconnected"),
  );
  await page.addInitScript(() => (globalThis.configureFakeServices = ({ network }) => network.setOnline(false)));
  await page.reload();
}

/** The server has no way to set its clock, so this makes it refuse the phone's current access token instead. */
export async function expireAccessToken({ page }: Controls): Promise<void> {
  let expiredHeader: string | undefined;
  await page.route(`${backend.apiUrl}/**`, (route, request) => {
    const headers = request.headers();
    expiredHeader ??= headers.authorization;
    const isExpired = expiredHeader !== undefined && headers.authorization === expiredHeader;
    return route.fallback(isExpired ? { headers: { ...headers, authorization: "Bearer expired" } } : {});
  });
}

export function signInToApi(email: string): Promise<Api> {
  return backend.signIn(email);
}

/** The owner of a new household with one child, Amy, in Year 3. */
export async function createOwner(calendarFeedUrl?: string): Promise<Parent> {
  const email = generateEmail();
  const api = await backend.signIn(email);
  const household = await api.createHousehold(buildHousehold(calendarFeedUrl));
  return { email, api, household };
}

export async function addMember(owner: Parent): Promise<Parent> {
  const email = generateEmail();
  const api = await backend.signIn(email);
  await owner.api.createInvite({ email, role: "adult" });
  const { text = "" } = await backend.mailbox.takeMail(email);
  const code = /code=(\w{6})/.exec(text)?.[1] ?? "";
  return { email, api, household: await api.acceptInvite({ code, displayName: "Priya" }) };
}

/** Adds an item for Amy. `fields` override an undated to-do. */
export function addItem({ api, household }: Parent, fields: Partial<NewItem> & { title: string }): Promise<PlanItem> {
  const childIds = household.children.map((child) => child.id);
  return api.createItem({ id: randomUUID(), type: "todo", allDay: true, childIds, ...fields });
}

export function forwardEmail({ email, household }: Parent, text: string): Promise<void> {
  return backend.sendMail({ from: email, to: household.inboundAddress, subject: "Fwd: From school", text });
}

/** The server has no way to set its clock, so this moves the end of the trial instead. */
export async function endTrial({ household }: Parent): Promise<void> {
  const sql = "UPDATE household SET trial_ends_at = now() - interval '1 day' WHERE id = $1";
  await queryDatabase(backend.options.databaseUrl, sql, [household.id]);
}
