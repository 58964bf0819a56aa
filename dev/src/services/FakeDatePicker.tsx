import type { DatePickerProps } from "@bookbag/mobile/src/services/datePicker";
import { Button, Sheet, TextField } from "@bookbag/ui";
import { useState } from "react";

const FORMATS = {
  date: { label: "YYYY-MM-DD", pattern: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/ },
  time: { label: "HH:MM", pattern: /^([01]\d|2[0-3]):[0-5]\d$/ },
};

/** Takes the value as text, where the system's picker is unavailable. */
export function FakeDatePicker({ mode, title, initialValue, onConfirm, onCancel }: DatePickerProps) {
  const [value, setValue] = useState(initialValue);
  const { label, pattern } = FORMATS[mode];
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!pattern.test(value)} onPress={() => onConfirm(value)} />}
    >
      <TextField label={label} value={value} onChangeText={setValue} />
    </Sheet>
  );
}
