/** What a parent does in these tests. */
import { randomUUID } from "node:crypto";

import type { Api, Household, PlanItem } from "@bookbag/api";
import { queryDatabase } from "@bookbag/dev/stack/database";
import { addDays, format } from "date-fns";

import { buildHousehold, generateEmail } from "../../support/household";
import type { Cluster } from "./cluster";

export interface Owner {
  email: string;
  household: Household;
  /** One session on each of the cluster's servers. */
  apis: [Api, Api];
}

export async function createOwner({ servers }: Cluster): Promise<Owner> {
  const email = generateEmail();
  const apis: Owner["apis"] = [await servers[0].signIn(email), await servers[1].signIn(email)];
  const household = await apis[0].createHousehold(buildHousehold());
  await apis[0].registerDevice({ token: randomUUID(), platform: "ios" });
  return { email, household, apis };
}

export function addTodo(api: Api): Promise<PlanItem> {
  return api.createItem({ id: randomUUID(), type: "todo", title: "Label the PE kit", allDay: true, childIds: [] });
}

export function addDeadline(api: Api, title: string): Promise<PlanItem> {
  const dueAt = addDays(new Date(), 10).toISOString();
  return api.createItem({ id: randomUUID(), type: "deadline", title, allDay: false, dueAt, childIds: [] });
}

/** The server has no way to set its clock, so this moves the first reminder of each item instead. */
export async function makeRemindersDue(databaseUrl: string, items: PlanItem[]): Promise<void> {
  await queryDatabase(
    databaseUrl,
    `UPDATE reminder SET fire_at = now(), next_attempt_at = now()
     WHERE id IN (SELECT DISTINCT ON (plan_item_id) id FROM reminder WHERE plan_item_id = ANY ($1)
                  ORDER BY plan_item_id, fire_at)`,
    [items.map((item) => item.id)],
  );
}

/** A file that the server cannot read. With it, a letter is processed by a job and not as it is received. */
export const ATTACHMENT = { filename: "menu.bin", content: Buffer.alloc(16) };

/** A letter with exactly one event. Each `index` gives another date and Message-ID. */
export function buildLetter({ email, household }: Owner, index: number) {
  const date = format(addDays(new Date(), 7 + index), "EEEE d MMMM yyyy");
  return {
    from: email,
    to: household.inboundAddress,
    messageId: `<${index}.${household.id}@example.com>`,
    // A mail server resends the same bytes, whereas nodemailer would choose another MIME boundary.
    baseBoundary: "letter",
    subject: `Letter ${index}`,
    text: `The Year 3 museum trip is on ${date}.`,
  };
}
