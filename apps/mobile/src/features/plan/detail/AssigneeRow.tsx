import type { PlanItem } from "@bookbag/api";
import { DetailRow, OptionList, Sheet } from "@bookbag/ui";
import { useState } from "react";

import { usePlanEdits } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";

export function AssigneeRow({ item }: { item: PlanItem }) {
  const { household, isReadOnly } = useHousehold();
  const { members, memberId } = household;
  const { updateItems } = usePlanEdits();
  const [isOpen, setIsOpen] = useState(false);

  const memberOptions = members.map(({ id, displayName }) => ({
    value: id,
    label: id === memberId ? "You" : displayName,
  }));
  const assignee = memberOptions.find(({ value }) => value === item.assigneeId);

  function setAssignee(assigneeId: string | null) {
    setIsOpen(false);
    updateItems([{ item, changes: { assigneeId } }]);
  }

  return (
    <>
      <DetailRow
        icon="hand"
        label="Who’s doing it"
        value={assignee?.label ?? "I’ll do it"}
        tone={assignee ? "default" : "primary"}
        isDisabled={isReadOnly}
        onPress={() => (assignee ? setIsOpen(true) : setAssignee(memberId))}
      />
      <Sheet isOpen={isOpen} title="Who’s doing it?" onClose={() => setIsOpen(false)}>
        <OptionList
          options={[...memberOptions, { value: null, label: "Nobody yet" }]}
          selectedValue={item.assigneeId}
          onSelect={setAssignee}
        />
      </Sheet>
    </>
  );
}
