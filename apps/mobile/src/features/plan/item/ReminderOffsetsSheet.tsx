import { Button, Chip, ChipGrid, Sheet, Stack, Text } from "@bookbag/ui";
import { useState } from "react";

import { formatReminderOffsets } from "../../../format/reminderOffsets";
import { formatCount } from "../../../format/text";

const OFFSET_DAYS = Array.from({ length: 15 }, (_, offset) => offset);

export interface ReminderOffsetsSheetProps {
  initialOffsets: readonly number[];
  /** Says what the choice applies to. */
  message: string;
  onSave: (offsetDays: number[]) => void;
  /** Offers a return to the member's default. */
  onReset?: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function ReminderOffsetsSheet({ initialOffsets, message, onSave, onReset, onClose }: ReminderOffsetsSheetProps) {
  const [offsets, setOffsets] = useState([...initialOffsets]);
  const toggleOffset = (offset: number) =>
    setOffsets(offsets.includes(offset) ? offsets.filter((other) => other !== offset) : [...offsets, offset]);

  const footer = (
    <>
      <Button label="Save" onPress={() => onSave(offsets)} />
      {onReset && <Button label="Use my usual reminders" variant="text" size="md" onPress={onReset} />}
    </>
  );
  return (
    <Sheet isOpen title="Remind me" footer={footer} onClose={onClose}>
      <Stack gap="xs" paddingX="xs">
        <Text variant="bodyStrong">{formatReminderOffsets(offsets)}</Text>
        <Text variant="secondary" tone="muted">
          {message}
        </Text>
      </Stack>
      <ChipGrid>
        {OFFSET_DAYS.map((offset) => (
          <Chip
            key={offset}
            role="checkbox"
            isStretched
            label={offset === 0 ? "Same day" : formatCount(offset, "day")}
            accessibilityLabel={offset === 0 ? undefined : formatReminderOffsets([offset])}
            isSelected={offsets.includes(offset)}
            onPress={() => toggleOffset(offset)}
          />
        ))}
      </ChipGrid>
    </Sheet>
  );
}
