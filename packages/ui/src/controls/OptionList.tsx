import { View } from "react-native-css/components";

import { List } from "../data/Card";
import { Dot } from "../data/Dot";
import { Text } from "../text/Text";
import { CheckMark } from "./Checkbox";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  childColour?: string;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Called with the pressed option, whether or not it was selected. */
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
}

export function OptionList<Value>({ options, selectedValues, onSelect, isMultiple }: OptionListProps<Value>) {
  return (
    <List>
      {options.map(({ value, label, description, childColour }) => (
        <Touchable
          key={String(value)}
          role={isMultiple ? "checkbox" : "radio"}
          label={description ? `${label}, ${description}` : label}
          isChecked={selectedValues.includes(value)}
          onPress={() => onSelect(value)}
          className="min-h-[52px] flex-row items-center gap-md px-lg py-[10px]"
        >
          {childColour ? <Dot childColour={childColour} /> : null}
          <View className="flex-1">
            <Text variant="bodyStrong">{label}</Text>
            {description ? (
              <Text variant="secondary" tone="muted">
                {description}
              </Text>
            ) : null}
          </View>
          <CheckMark isChecked={selectedValues.includes(value)} />
        </Touchable>
      ))}
    </List>
  );
}
