import type { ItemEdit, NewItem, Plan, PlanItem } from "@bookbag/api";
import { toInstant } from "@bookbag/mobile/src/format/dates";
import { applyOperations } from "@bookbag/mobile/src/sync/operations";

import { buildItem } from "../../demo/plan";
import type { Database } from "../database";
import { findById, requireHousehold, RouteError, type RouteContext, type Routes } from "../route";

interface EditLog {
  editIds: Set<string>;
  /** The time and `editId` of the winning edit, by item and field. The text sorts as the edits do. */
  stamps: Map<string, string>;
}

const editLogs = new WeakMap<Database, EditLog>();
const SCHEDULE_FIELDS = new Set(["startAt", "endAt", "allDay"]);

function requireWritableHousehold(database: Database) {
  const household = requireHousehold(database);
  if (household.subscriptionState === "expired") throw new RouteError(402, "subscription_required");
  return household;
}

function getPlan({ database, query }: RouteContext<never>): Plan {
  const { timeZone } = requireHousehold(database);
  const fromMs = Date.parse(toInstant(query.get("from") ?? database.now.toISOString().slice(0, 10), "00:00", timeZone));
  const isListed = (item: PlanItem) =>
    item.state === "needs_review" ||
    (item.type !== "event" && item.state === "confirmed") ||
    Date.parse(item.endAt ?? item.startAt ?? item.dueAt ?? "") >= fromMs;
  return { items: database.items.filter((item) => !item.isDeleted && isListed(item)), holidays: database.holidays };
}

function createItem({ database, body }: RouteContext<NewItem>): PlanItem {
  const { memberId } = requireWritableHousehold(database);
  if (!database.items.some(({ id }) => id === body.id)) {
    database.items.push(
      buildItem({ dueAt: null, ...body, updatedAt: database.now.toISOString(), updatedBy: memberId }),
    );
  }
  return findById(database.items, body.id);
}

/** The later edit wins field by field, so that the app's tests meet the conflicts that the real server produces. */
function updateItem({ database, params, body }: RouteContext<ItemEdit>): PlanItem {
  const { memberId } = requireWritableHousehold(database);
  const item = findById(database.items, params.id);
  const log = editLogs.get(database) ?? { editIds: new Set(), stamps: new Map() };
  editLogs.set(database, log);
  const { editId, updatedAt, ...changes } = body;
  if (log.editIds.has(editId)) return item;
  log.editIds.add(editId);

  const editedAt = new Date(Math.min(Date.parse(updatedAt), database.now.getTime())).toISOString();
  const stamp = `${editedAt} ${editId}`;
  const getKey = (field: string) => `${item.id} ${SCHEDULE_FIELDS.has(field) ? "schedule" : field}`;
  const winners = Object.entries(changes).filter(([field]) => stamp > (log.stamps.get(getKey(field)) ?? ""));
  winners.forEach(([field]) => log.stamps.set(getKey(field), stamp));

  const edit = {
    ...Object.fromEntries(winners),
    editId,
    updatedAt: editedAt > item.updatedAt ? editedAt : item.updatedAt,
  };
  database.items = applyOperations(database.items, [{ kind: "update", item, body: edit, memberId }]);
  return findById(database.items, item.id);
}

export const planRoutes: Routes = {
  "GET /plan": getPlan,
  "GET /items/:id": ({ database, params }) => findById(database.items, params.id),
  "POST /items": createItem,
  "PATCH /items/:id": updateItem,
};
