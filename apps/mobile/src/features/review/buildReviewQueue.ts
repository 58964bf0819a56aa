import type { PlanItem } from "@bookbag/api";

import { sortItems } from "../plan/agenda/buildAgenda";
import { isAwaitingReview } from "../plan/item/itemRules";

/** One card. `seriesItems` starts with `item`, and holds the other dates that the same answer settles. */
export interface ReviewEntry {
  item: PlanItem;
  seriesItems: PlanItem[];
}

export interface ReviewQueue {
  entries: ReviewEntry[];
  /** Folded into one row. */
  otherYearEntries: ReviewEntry[];
}

function getGroupKey({ id, seriesId, review, proposal }: PlanItem): string {
  const hasOwnQuestion = proposal !== null || (review?.candidateDates.length ?? 0) > 1;
  return seriesId && !hasOwnQuestion ? `${seriesId}/${review?.reason}` : id;
}

/** A series that one answer settles counts once. */
export function countReviewEntries(items: readonly PlanItem[]): number {
  return new Set(items.filter(isAwaitingReview).map(getGroupKey)).size;
}

/** Soonest first, except that the card for `focusedItemId` leads. */
export function buildReviewQueue(items: readonly PlanItem[], timeZone: string, focusedItemId?: string): ReviewQueue {
  const entriesByKey = new Map<string, ReviewEntry>();
  for (const item of sortItems(items.filter(isAwaitingReview), timeZone)) {
    const key = getGroupKey(item);
    const entry = entriesByKey.get(key) ?? { item, seriesItems: [] };
    entry.seriesItems.push(item);
    entriesByKey.set(key, entry);
  }

  const queue: ReviewQueue = { entries: [], otherYearEntries: [] };
  for (const entry of entriesByKey.values()) {
    const isFocused = entry.seriesItems.some(({ id, proposal }) =>
      [id, proposal?.targetItemId ?? id].includes(focusedItemId ?? ""),
    );
    if (isFocused) queue.entries.unshift(entry);
    else if (entry.item.review?.reason === "other_year_group") queue.otherYearEntries.push(entry);
    else queue.entries.push(entry);
  }
  return queue;
}
