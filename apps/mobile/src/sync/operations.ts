/** What a member does to the plan, and its effect on the items on screen until the server has it. */
import type { ItemEdit, ItemState, NewItem, PlanItem } from "@bookbag/api";
import { v7 as createUuid } from "uuid";

export type ItemChanges = Omit<ItemEdit, "editId" | "updatedAt">;

/** `item` stands in where the cached plan lacks the item: a new, past or just deleted one. */
export type Operation =
  | { kind: "create"; item: PlanItem; body: NewItem }
  | { kind: "update"; item: PlanItem; body: ItemEdit; memberId: string };

/** The fields of a new item that its author leaves out. */
export const NEW_ITEM_DEFAULTS = {
  sourceId: null,
  startAt: null,
  endAt: null,
  dueAt: null,
  schoolId: null,
  notes: null,
  location: null,
  amountPence: null,
  confidence: 1,
  state: "confirmed",
  isConfirmed: true,
  isDone: false,
  isCancelled: false,
  isDeleted: false,
  externalUid: null,
  seriesId: null,
  assigneeId: null,
  doneBy: null,
  evidence: null,
  review: null,
  proposal: null,
  hasOpenProposal: false,
  reminderOffsetDays: null,
} satisfies Partial<PlanItem>;

export function buildUpdate(item: PlanItem, changes: ItemChanges, memberId: string, now: Date): Operation {
  // Later than the item on screen, so that a slow clock cannot lose the edit.
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(item.updatedAt) + 1)).toISOString();
  // The greater `editId` wins a tie on the server, and version 7 ids increase.
  return { kind: "update", item, memberId, body: { ...changes, editId: createUuid(), updatedAt } };
}

export function buildCreate(fields: Omit<NewItem, "id">, memberId: string, now: Date): Operation {
  const body = { ...fields, id: createUuid() };
  const item: PlanItem = { ...NEW_ITEM_DEFAULTS, ...body, updatedAt: now.toISOString(), updatedBy: memberId };
  return { kind: "create", item, body };
}

export function getItemState({ isCancelled, isDone, isConfirmed }: PlanItem): ItemState {
  if (isCancelled) return "cancelled";
  if (isDone) return "done";
  return isConfirmed ? "confirmed" : "needs_review";
}

function mergeItem(item: PlanItem, changes: Partial<PlanItem>): PlanItem {
  const merged = { ...item, ...changes };
  return { ...merged, state: getItemState(merged) };
}

/** An accepted proposal changes its target and is itself deleted. */
function applyProposal(itemsById: Map<string, PlanItem>, item: PlanItem): void {
  const target = item.proposal && itemsById.get(item.proposal.targetItemId);
  if (!target) return;

  const { startAt, endAt, allDay, dueAt, isConfirmed, isDeleted } = item;
  const changes = item.proposal?.kind === "move" ? { startAt, endAt, allDay, dueAt } : { isCancelled: true };
  itemsById.set(
    target.id,
    mergeItem(target, { ...(isConfirmed && changes), hasOpenProposal: !isConfirmed && !isDeleted }),
  );
  if (isConfirmed) itemsById.set(item.id, { ...item, isDeleted: true });
}

/** Deleted items stay in the result. Untouched items keep their identity, so their rows do not render again. */
export function applyOperations(items: readonly PlanItem[], operations: readonly Operation[]): PlanItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const operation of operations) {
    const current = itemsById.get(operation.item.id) ?? operation.item;
    if (operation.kind === "create") {
      itemsById.set(current.id, current);
      continue;
    }

    const { editId: _editId, ...changes } = operation.body;
    const doneBy = changes.isDone === undefined ? current.doneBy : changes.isDone ? operation.memberId : null;
    const updated = mergeItem(current, { ...(changes as Partial<PlanItem>), doneBy, updatedBy: operation.memberId });
    itemsById.set(updated.id, updated);
    applyProposal(itemsById, updated);
  }
  return [...itemsById.values()];
}
