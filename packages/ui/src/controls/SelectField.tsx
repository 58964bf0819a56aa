import { useState } from "react";

import { Sheet } from "../overlays/Sheet";
import { OptionList, type Option } from "./OptionList";
import { PickerField, type PickerFieldProps } from "./PickerField";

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
          selectedValue={value}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </Sheet>
    </>
  );
}
