import { Keyboard } from "react-native";
import { View } from "react-native-css/components";

import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";
import { Field, type FieldProps } from "./Field";
import { Touchable } from "./Touchable";

export interface PickerFieldProps extends FieldProps {
  /** The current value as text, or undefined when there is none. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A form field that opens a picker. */
export function PickerField({
  valueText,
  placeholder = "Choose",
  icon = "chevronDown",
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const borderClass = fieldProps.error ? "border-danger" : "border-outline";
  const canClear = onClear !== undefined && valueText !== undefined;

  function openPicker() {
    // Otherwise the keyboard of the last text field returns when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <View className={`flex-row items-center rounded-field border bg-surface ${borderClass}`}>
        <Touchable
          label={`${fieldProps.label}: ${valueText ?? placeholder}`}
          onPress={openPicker}
          className={`min-h-[48px] flex-1 flex-row items-center gap-sm py-[10px] pl-[14px] ${canClear ? "" : "pr-[14px]"}`}
        >
          <View className="flex-1">
            <Text tone={valueText ? "default" : "muted"}>{valueText ?? placeholder}</Text>
          </View>
          {!canClear && <Icon name={icon} size="sm" tone="muted" />}
        </Touchable>
        {canClear && (
          <Touchable label={`Clear ${fieldProps.label}`} onPress={onClear} className="items-center justify-center">
            <Icon name="close" size="sm" tone="muted" />
          </Touchable>
        )}
      </View>
    </Field>
  );
}
