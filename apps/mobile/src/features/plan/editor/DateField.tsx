import { PickerField } from "@bookbag/ui";
import { useState } from "react";
import { useController, type Control } from "react-hook-form";

import { formatDateFrom, formatTime } from "../../../format/dates";
import { useServices } from "../../../services/context";
import { useToday } from "../../../sync";
import type { ItemFormValues } from "./itemForm";

export interface DateFieldProps {
  control: Control<ItemFormValues>;
  name: "firstDay" | "lastDay" | "startTime" | "endTime";
  label: string;
  /** What an empty value means. A field without it cannot be cleared. */
  emptyText?: string;
  /** Where the picker opens while the field is empty. */
  suggestedValue: string;
}

export function DateField({ control, name, label, emptyText, suggestedValue }: DateFieldProps) {
  const { DatePicker } = useServices();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isTime = name === "startTime" || name === "endTime";
  const formatValue = (value: string) => (isTime ? formatTime(value) : formatDateFrom(value, today, "short"));

  return (
    <>
      <PickerField
        label={label}
        icon={isTime ? "clock" : "event"}
        valueText={field.value ? formatValue(field.value) : undefined}
        placeholder={emptyText}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={emptyText ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          mode={isTime ? "time" : "date"}
          title={label}
          initialValue={field.value ?? suggestedValue}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            field.onChange(value);
          }}
        />
      )}
    </>
  );
}
