import type { PlanItem } from "@bookbag/api";
import { Button, DisclosureRow } from "@bookbag/ui";

import { formatCount, formatList } from "../../format/text";
import { useHousehold } from "../household/useHousehold";
import { useItemActions } from "../plan/item/useItemActions";

export interface OtherYearsRowProps {
  items: readonly PlanItem[];
  isExpanded: boolean;
  onToggle: () => void;
}

export function OtherYearsRow({ items, isExpanded, onToggle }: OtherYearsRowProps) {
  const { isReadOnly } = useHousehold();
  const { deleteItems } = useItemActions();
  const audiences = formatList([...new Set(items.flatMap(({ review }) => review?.audienceLabel ?? []))].sort());
  return (
    <DisclosureRow
      title="Other year groups"
      subtitle={`${formatCount(items.length, "item")}${audiences && ` for ${audiences}`}`}
      isExpanded={isExpanded}
      onToggle={onToggle}
      action={
        <Button
          label="Discard all"
          variant="text"
          size="md"
          isDisabled={isReadOnly}
          onPress={() => deleteItems(items, "Discarded")}
        />
      }
    />
  );
}
