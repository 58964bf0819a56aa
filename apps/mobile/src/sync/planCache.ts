import type { Plan, PlanItem } from "@bookbag/api";
import type { QueryClient } from "@tanstack/react-query";

import type { LocalDate } from "../format/dates";
import { applyOperations, type Operation } from "./operations";

export interface CachedPlan extends Plan {
  /** The `from` parameter of the request. It is not in the query key, so yesterday's plan opens offline. */
  from: LocalDate;
}

export const planKeys = {
  all: ["plan"],
  agenda: ["plan", "agenda"],
  items: ["plan", "item"],
  item: (itemId: string) => ["plan", "item", itemId],
} as const;

/** Writes an accepted operation to the cache, so that the screen stays the same when it leaves the queue. */
export async function storeAcceptedOperation(
  queryClient: QueryClient,
  operation: Operation,
  savedItem: PlanItem,
): Promise<void> {
  // A response that is already on its way may predate the operation.
  await queryClient.cancelQueries({ queryKey: planKeys.all });
  queryClient.setQueryData(planKeys.item(savedItem.id), savedItem);
  queryClient.setQueryData<CachedPlan>(
    planKeys.agenda,
    (plan) =>
      plan && {
        ...plan,
        items: applyOperations(plan.items, [operation]).map((item) => (item.id === savedItem.id ? savedItem : item)),
      },
  );
}
