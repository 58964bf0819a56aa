import { Button, DisclosureRow } from "@bookbag/ui";

import { formatCount, formatList } from "../../format/text";
import { useHousehold } from "../household/useHousehold";
import { useItemActions } from "../plan/item/useItemActions";
import type { ReviewEntry } from "./buildReviewQueue";

export interface OtherYearsRowProps {
  entries: readonly ReviewEntry[];
  isExpanded: boolean;
  onToggle: () => void;
}

export function OtherYearsRow({ entries, isExpanded, onToggle }: OtherYearsRowProps) {
  const { isReadOnly } = useHousehold();
  const { deleteItems } = useItemActions();
  const items = entries.flatMap(({ seriesItems }) => seriesItems);
  const audienceLabels = [...new Set(items.flatMap(({ review }) => review?.audienceLabel ?? []))];
  const audiences = formatList(audienceLabels.sort(new Intl.Collator("en-GB", { numeric: true }).compare));
  return (
    <DisclosureRow
      title="Other year groups"
      subtitle={`${formatCount(entries.length, "item")}${audiences && ` for ${audiences}`}`}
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
