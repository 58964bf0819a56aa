import type { PlanItem } from "@bookbag/api";
import { BackHeader, Button, Card, EmptyState, IconButton, Screen, Section, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { StackScreenProps } from "../../navigation/types";
import { QueryState, StatusNotices, usePlanEdits, usePlanItem } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { ItemFacts } from "./detail/ItemFacts";
import { ItemFooter } from "./detail/ItemFooter";
import { ItemHeading } from "./detail/ItemHeading";
import { ItemReview } from "./detail/ItemReview";
import { ItemSource } from "./detail/ItemSource";
import { getSeriesItems } from "./item/itemRules";
import { SeriesSheet } from "./item/SeriesSheet";
import { useItemActions } from "./item/useItemActions";

export function ItemDetailScreen({ navigation, route }: StackScreenProps<"ItemDetail">) {
  const { query, planItems } = usePlanItem(route.params.itemId);
  if (query.data && !query.data.isDeleted) return <ItemDetail item={query.data} planItems={planItems} />;
  return (
    <Screen header={<BackHeader onBack={navigation.goBack} />}>
      <QueryState query={query}>{(item) => <DeletedItem item={item} />}</QueryState>
    </Screen>
  );
}

function ItemDetail({ item, planItems }: { item: PlanItem; planItems: readonly PlanItem[] }) {
  const navigation = useNavigation();
  const { isReadOnly } = useHousehold();
  const { deleteItems } = useItemActions();
  const [isSeriesOpen, setIsSeriesOpen] = useState(false);
  const seriesItems = getSeriesItems(item, planItems);

  function deleteAndLeave(items: readonly PlanItem[]) {
    navigation.goBack();
    deleteItems(items);
  }

  const actions = (
    <>
      <IconButton
        icon="delete"
        label="Delete"
        isDisabled={isReadOnly}
        onPress={() => (seriesItems.length > 1 ? setIsSeriesOpen(true) : deleteAndLeave([item]))}
      />
      <IconButton
        icon="edit"
        label="Edit"
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate("ItemEditor", { itemId: item.id })}
      />
    </>
  );

  return (
    <Screen header={<BackHeader onBack={navigation.goBack} actions={actions} />} footer={<ItemFooter item={item} />}>
      <StatusNotices />
      <ItemHeading item={item} />
      <ItemReview item={item} planItems={planItems} />
      <ItemFacts item={item} seriesCount={seriesItems.length} />
      {item.notes ? (
        <Section title="Notes">
          <Card>
            <Text isSelectable>{item.notes}</Text>
          </Card>
        </Section>
      ) : null}
      {item.sourceId && <ItemSource sourceId={item.sourceId} evidence={item.evidence} />}
      <SeriesSheet
        verb="Delete"
        isOpen={isSeriesOpen}
        seriesItems={seriesItems}
        onChoose={deleteAndLeave}
        onClose={() => setIsSeriesOpen(false)}
      />
    </Screen>
  );
}

function DeletedItem({ item }: { item: PlanItem }) {
  const { isReadOnly } = useHousehold();
  const { updateItems } = usePlanEdits();
  return (
    <EmptyState icon="delete" tone="muted" title="No longer in the plan" message={`“${item.title}” was deleted.`}>
      {!item.proposal && (
        <Button
          label="Put it back"
          variant="secondary"
          isDisabled={isReadOnly}
          onPress={() => updateItems([{ item, changes: { isDeleted: false } }])}
        />
      )}
    </EmptyState>
  );
}
