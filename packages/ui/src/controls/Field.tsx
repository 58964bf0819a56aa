import { Children, type ReactNode } from "react";
import { View } from "react-native-css/components";

import { Text } from "../text/Text";
import { useHasLargeText } from "../theme/useLineWidth";

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, isLabelHidden, hint, error, children }: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <View className="gap-xs">
      {!isLabelHidden && (
        <View className="px-xs">
          <Text variant="secondaryStrong" tone="muted">
            {label}
          </Text>
        </View>
      )}
      {children}
      {note ? (
        <View className="px-xs">
          <Text variant="secondary" tone={error ? "danger" : "muted"} isAlert={Boolean(error)}>
            {note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** Fields side by side, or stacked on a narrow phone and with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const fieldClass = useHasLargeText() ? "w-full" : "grow basis-[145px]";
  return (
    <View className="flex-row flex-wrap gap-x-sm gap-y-lg">
      {Children.map(children, (field) => field && <View className={fieldClass}>{field}</View>)}
    </View>
  );
}
