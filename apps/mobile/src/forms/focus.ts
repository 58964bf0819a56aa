import type { TextFieldProps } from "@bookbag/ui";

export type FocusProps = Pick<TextFieldProps, "autoFocus" | "returnKeyType" | "submitBehavior" | "onSubmitEditing">;

/** Makes a field's return key a Next key, which keeps the keyboard open and calls `focusNextField`. */
export function getNextKeyProps(focusNextField: () => void): FocusProps {
  return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: focusNextField };
}
