import type { PlanItem } from "@bookbag/api";
import { List, ListRow, Sheet } from "@bookbag/ui";

export interface SeriesSheetProps {
  isOpen: boolean;
  verb: "Change" | "Delete";
  /** The open item first, then the rest of its series. */
  seriesItems: readonly PlanItem[];
  onChoose: (items: readonly PlanItem[]) => void;
  onClose: () => void;
}

export function SeriesSheet({ isOpen, verb, seriesItems, onChoose, onClose }: SeriesSheetProps) {
  const tone = verb === "Delete" ? "danger" : "primary";
  function selectItems(items: readonly PlanItem[]) {
    onClose();
    onChoose(items);
  }
  return (
    <Sheet isOpen={isOpen} title="This one, or all of them?" onClose={onClose}>
      <List>
        <ListRow
          icon="event"
          tone={tone}
          title={`${verb} just this one`}
          onPress={() => selectItems(seriesItems.slice(0, 1))}
        />
        <ListRow
          icon="repeat"
          tone={tone}
          title={`${verb} all ${seriesItems.length}`}
          onPress={() => selectItems(seriesItems)}
        />
      </List>
    </Sheet>
  );
}
