import type { PlanItem, SourceDetail } from "@bookbag/api";

import { applyOperations, usePlan, useQueuedOperations } from "../../sync";

/** A source's items as they are now. The plan's copy of an item is newer than an offline copy of the source. */
export function useCurrentItems(source: SourceDetail): PlanItem[] {
  const planItems = usePlan().query.data?.items ?? [];
  const operations = useQueuedOperations();
  const sourceItems = source.items.map(({ item }) => item);
  const sourceItemIds = new Set(sourceItems.map(({ id }) => id));
  return applyOperations([...sourceItems, ...planItems], operations).filter(
    ({ id, sourceId, isDeleted }) => !isDeleted && (sourceItemIds.has(id) || sourceId === source.id),
  );
}
