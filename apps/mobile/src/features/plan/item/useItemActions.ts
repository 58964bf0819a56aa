import type { PlanItem } from "@bookbag/api";
import { showToast } from "@bookbag/ui";

import { formatItemsName } from "../../../format/text";
import { useServices } from "../../../services/context";
import { usePlanEdits, type ItemChanges, type ItemUpdate } from "../../../sync";

function getPreviousValues({ item, changes }: ItemUpdate): ItemChanges {
  const fields = Object.keys(changes) as (keyof ItemChanges)[];
  return Object.fromEntries(fields.map((field) => [field, item[field]]));
}

/** Edits that show a toast with an Undo action. */
export function useItemActions() {
  const { haptics } = useServices();
  const { updateItems } = usePlanEdits();

  function updateWithUndo(updates: ItemUpdate[], message: string) {
    const updatedItems = updateItems(updates);
    const undoUpdates = updates.map((update, index) => ({
      item: updatedItems[index] ?? update.item,
      changes: getPreviousValues(update),
    }));
    showToast({ message, action: { label: "Undo", onPress: () => updateItems(undoUpdates) } });
  }

  function toggleDone(item: PlanItem) {
    if (item.isDone) haptics.playSelection();
    else haptics.playSuccess();
    const message = `${item.isDone ? "Unticked" : "Ticked off"} ${formatItemsName([item])}`;
    updateWithUndo([{ item, changes: { isDone: !item.isDone } }], message);
  }

  function deleteItems(items: readonly PlanItem[], verb: "Deleted" | "Discarded" = "Deleted") {
    haptics.playSelection();
    updateWithUndo(
      items.map((item) => ({ item, changes: { isDeleted: true } })),
      `${verb} ${formatItemsName(items)}`,
    );
  }

  return { updateWithUndo, toggleDone, deleteItems };
}
