import type { ItemType, PlanItem } from "@bookbag/api";

export const ITEM_TYPE_LABELS: Record<ItemType, string> = { event: "Event", deadline: "Deadline", todo: "To-do" };

export const isTask = (item: PlanItem): boolean => item.type !== "event";

export const isOpenTask = (item: PlanItem): boolean => isTask(item) && !item.isDone && !item.isCancelled;

export const isAwaitingReview = (item: PlanItem): boolean => item.state === "needs_review";

/** Whether the item is marked "Please check". */
export const isUncertain = (item: PlanItem): boolean =>
  isAwaitingReview(item) || (item.hasOpenProposal && !item.isCancelled);

/** A proposal, or an unreviewed item for none of the children, appears in the Review queue only. */
export const isInAgenda = (item: PlanItem): boolean =>
  item.proposal === null && !(isAwaitingReview(item) && item.childIds.length === 0);

/** An event's amount is left out: it cannot be ticked off, and its payment is usually a deadline of its own. */
export const isOpenPayment = (item: PlanItem): boolean =>
  isInAgenda(item) && isOpenTask(item) && Boolean(item.amountPence);

export const sumPence = (items: readonly PlanItem[]): number =>
  items.reduce((total, item) => total + (item.amountPence ?? 0), 0);

/** `item` and the other items of its series. A proposal stands alone. */
export function getSeriesItems(item: PlanItem, items: readonly PlanItem[]): PlanItem[] {
  if (item.seriesId === null || item.proposal) return [item];
  const isSibling = ({ id, seriesId, proposal }: PlanItem) => id !== item.id && seriesId === item.seriesId && !proposal;
  return [item, ...items.filter(isSibling)];
}
