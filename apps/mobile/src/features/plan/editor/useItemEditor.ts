import type { PlanItem } from "@bookbag/api";
import { showToast } from "@bookbag/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useDiscardGuard } from "../../../forms/useDiscardGuard";
import { usePlan, usePlanEdits, useToday } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";
import { getSeriesItems, isAwaitingReview } from "../item/itemRules";
import {
  getNewFormValues,
  itemFormSchema,
  toChanges,
  toFormValues,
  toNewItem,
  toSiblingChanges,
  type ItemFormValues,
} from "./itemForm";

export interface ItemEditorOptions {
  /** Undefined for a new item. */
  item?: PlanItem;
  sourceId?: string;
  date?: string;
  childId?: string;
}

export function useItemEditor({ item, sourceId, date, childId }: ItemEditorOptions) {
  const { household } = useHousehold();
  const today = useToday();
  const { items } = usePlan();
  const { createItem, updateItems } = usePlanEdits();
  const { timeZone } = household;

  // A live update while the form is open must neither replace what was typed nor count as a change.
  const [initial] = useState(() =>
    item ? toFormValues(item, timeZone) : getNewFormValues(household, date ?? today, childId),
  );
  const form = useForm<ItemFormValues>({ resolver: zodResolver(itemFormSchema), defaultValues: initial });
  const seriesItems = item ? getSeriesItems(item, items) : [];
  const [seriesValues, setSeriesValues] = useState<ItemFormValues>();
  const [isSaved, setIsSaved] = useState(false);
  const discardDialog = useDiscardGuard({ isDirty: form.formState.isDirty, isFinished: isSaved });

  function saveItems(targets: readonly PlanItem[], values: ItemFormValues) {
    const updates = targets.map((target) => {
      const changes =
        target.id === item?.id
          ? toChanges(initial, values, timeZone)
          : toSiblingChanges(target, initial, values, timeZone);
      return { item: target, changes: isAwaitingReview(target) ? { ...changes, isConfirmed: true } : changes };
    });
    updateItems(updates.filter(({ changes }) => Object.keys(changes).length > 0));
    setIsSaved(true);
  }

  function saveForm(values: ItemFormValues) {
    if (!item) {
      createItem({ ...toNewItem(values, timeZone), sourceId });
      showToast({ message: `Added “${values.title}”` });
      setIsSaved(true);
    } else if (seriesItems.length > 1 && form.formState.isDirty) {
      setSeriesValues(values);
    } else {
      // Accepting one date of a series unchanged accepts them all, as the review card does.
      saveItems(isAwaitingReview(item) ? seriesItems : [item], values);
    }
  }

  return {
    form,
    isSaved,
    submit: form.handleSubmit(saveForm, () =>
      showToast({ message: "Not saved yet. Check the marked fields.", isError: true }),
    ),
    seriesSheet: {
      isOpen: seriesValues !== undefined,
      seriesItems,
      onChoose: (targets: readonly PlanItem[]) => seriesValues && saveItems(targets, seriesValues),
      onClose: () => setSeriesValues(undefined),
    },
    discardDialog,
  };
}
