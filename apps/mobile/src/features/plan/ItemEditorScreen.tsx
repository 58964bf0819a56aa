import type { PlanItem } from "@bookbag/api";
import { BackHeader, Button, Screen, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import type { StackScreenProps } from "../../navigation/types";
import { QueryState, StatusNotices, usePlanItem } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { ItemFields } from "./editor/ItemFields";
import { ScheduleFields } from "./editor/ScheduleFields";
import { useItemEditor, type ItemEditorOptions } from "./editor/useItemEditor";
import { isAwaitingReview } from "./item/itemRules";
import { SeriesSheet } from "./item/SeriesSheet";

export function ItemEditorScreen({ route }: StackScreenProps<"ItemEditor">) {
  const { itemId, ...newItemOptions } = route.params ?? {};
  return itemId ? <ExistingItemEditor itemId={itemId} /> : <ItemEditor {...newItemOptions} />;
}

function ExistingItemEditor({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  const { query } = usePlanItem(itemId);
  if (query.data) return <ItemEditor item={query.data} />;
  return (
    <Screen header={<BackHeader isModal title="Edit" onBack={navigation.goBack} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function getSaveLabel(item: PlanItem | undefined): string {
  if (!item) return "Add to plan";
  if (item.proposal) return "Move it";
  return isAwaitingReview(item) ? "Save and accept" : "Save";
}

function ItemEditor(options: ItemEditorOptions) {
  const navigation = useNavigation();
  const { isReadOnly } = useHousehold();
  const { form, isSaved, submit, seriesSheet, discardDialog } = useItemEditor(options);
  const { item } = options;

  return (
    <Screen
      header={<BackHeader isModal title={item ? "Edit" : "Add by hand"} onBack={navigation.goBack} />}
      footer={<Button label={getSaveLabel(item)} isDisabled={isReadOnly || isSaved} onPress={() => void submit()} />}
    >
      <StatusNotices />
      {item?.proposal ? (
        <>
          <Text variant="title">{item.title}</Text>
          <ScheduleFields control={form.control} />
        </>
      ) : (
        <ItemFields form={form} isNew={!item} />
      )}
      <SeriesSheet verb="Change" {...seriesSheet} />
      {discardDialog}
    </Screen>
  );
}
