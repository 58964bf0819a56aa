import type { PlanItem } from "@bookbag/api";
import { DetailRow } from "@bookbag/ui";
import { useState } from "react";

import { formatReminderOffsets } from "../../../format/reminderOffsets";
import { usePlanEdits } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";
import { ReminderOffsetsSheet } from "../item/ReminderOffsetsSheet";

export function ReminderRow({ item }: { item: PlanItem }) {
  const { member, isReadOnly } = useHousehold();
  const { updateItems } = usePlanEdits();
  const [isOpen, setIsOpen] = useState(false);
  // An event that needs no preparation has no `dueAt`, and reminds only a member who asks.
  const offsets = item.reminderOffsetDays ?? (item.dueAt ? member.reminderOffsetDays : []);

  function saveOffsets(reminderOffsetDays: number[] | null) {
    setIsOpen(false);
    updateItems([{ item, changes: { reminderOffsetDays } }]);
  }

  return (
    <>
      <DetailRow
        icon="bell"
        label="Remind me"
        value={formatReminderOffsets(offsets)}
        isDisabled={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReminderOffsetsSheet
          initialOffsets={offsets}
          message="Just for you, and just for this item."
          onSave={saveOffsets}
          onReset={item.reminderOffsetDays && item.dueAt ? () => saveOffsets(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
