import type { PlanItem } from "@bookbag/api";
import { Button } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useHousehold } from "../../household/useHousehold";
import { isAwaitingReview, isInAgenda, isTask } from "../item/itemRules";
import { useItemActions } from "../item/useItemActions";

/** The item's one main action. */
export function ItemFooter({ item }: { item: PlanItem }) {
  const navigation = useNavigation();
  const { isReadOnly: isDisabled } = useHousehold();
  const { toggleDone, updateWithUndo } = useItemActions();

  if (item.isCancelled) {
    const restoreItem = () => updateWithUndo([{ item, changes: { isCancelled: false } }], `“${item.title}” is back on`);
    return (
      <Button icon="undo" label="It’s back on" variant="secondary" isDisabled={isDisabled} onPress={restoreItem} />
    );
  }
  if (!isInAgenda(item)) {
    return (
      <Button icon="review" label="Review" onPress={() => navigation.navigate("ReviewQueue", { itemId: item.id })} />
    );
  }
  if (isAwaitingReview(item)) {
    const confirmItem = () => updateWithUndo([{ item, changes: { isConfirmed: true } }], `Confirmed “${item.title}”`);
    return <Button icon="check" label="Confirm" isDisabled={isDisabled} onPress={confirmItem} />;
  }
  return (
    <Button
      icon={item.isDone ? "undo" : "check"}
      label={item.isDone ? "Mark as not done" : "Mark as done"}
      variant={isTask(item) && !item.isDone ? "primary" : "secondary"}
      isDisabled={isDisabled}
      onPress={() => toggleDone(item)}
    />
  );
}
