import { useState } from "react";
import { View } from "react-native-css/components";

import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Sheet } from "../overlays/Sheet";
import { Text } from "../text/Text";
import { Field, type FieldProps } from "./Field";
import { OptionList, type Option } from "./OptionList";
import { Touchable } from "./Touchable";

export interface PickerFieldProps extends FieldProps {
  /** The current value as text, or undefined when there is none. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A form field that opens a picker. */
export function PickerField({ valueText, placeholder = "Choose", icon = "chevronDown", isDisabled, onPress, ...fieldProps }: PickerFieldProps) {
  const borderClass = fieldProps.error ? "border-danger" : "border-border";
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        isDisabled={isDisabled}
        onPress={onPress}
        className={`min-h-[50px] flex-row items-center gap-sm rounded-field border bg-surface px-[14px] py-[10px] ${borderClass}`}
      >
        <View className="flex-1">
          <Text tone={valueText ? "default" : "muted"}>{valueText ?? placeholder}</Text>
        </View>
        <Icon name={icon} size="sm" tone="muted" />
      </Touchable>
    </Field>
  );
}

export interface SelectFieldProps<Value> extends Omit<PickerFieldProps, "valueText" | "onPress"> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A form field that picks one of `options` in a sheet. */
export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <OptionList
          options={options}
          selectedValues={[value]}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </Sheet>
    </>
  );
}
