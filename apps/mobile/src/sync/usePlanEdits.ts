import type { NewItem, PlanItem } from "@bookbag/api";

import { useHousehold } from "../features/household/useHousehold";
import { useServices } from "../services/context";
import { enqueueOperations } from "./editQueue";
import { applyOperations, buildCreate, buildUpdate, type ItemChanges, type Operation } from "./operations";
import { useSyncSession } from "./SyncProvider";

export interface ItemUpdate {
  item: PlanItem;
  changes: ItemChanges;
}

/** Every change to the plan shows at once and enters the queue, online or not. */
export function usePlanEdits() {
  const { queue, flushEdits } = useSyncSession();
  const { clock } = useServices();
  const { memberId } = useHousehold().household;

  /** Returns the items as they now appear, in the order of `operations`. */
  function submitOperations(operations: Operation[]): PlanItem[] {
    enqueueOperations(queue, operations);
    void flushEdits();
    return applyOperations([], operations);
  }

  return {
    createItem: (fields: Omit<NewItem, "id">) => submitOperations([buildCreate(fields, memberId, clock.now())]),
    updateItems: (updates: readonly ItemUpdate[]) =>
      submitOperations(updates.map(({ item, changes }) => buildUpdate(item, changes, memberId, clock.now()))),
  };
}
