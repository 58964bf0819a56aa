import type { ComponentType } from "react";

export interface DatePickerProps {
  mode: "date" | "time";
  title: string;
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  initialValue: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
