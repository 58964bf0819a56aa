import { View } from "react-native-css/components";

import { List } from "../data/List";
import { Text } from "../text/Text";
import { CheckMark } from "./Checkbox";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value | null;
  /** Called with the pressed option, whether or not it was selected. */
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, selectedValue, onSelect }: OptionListProps<Value>) {
  return (
    <List>
      {options.map(({ value, label, description }) => (
        <Touchable
          key={String(value)}
          role="radio"
          label={description ? `${label}, ${description}` : label}
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
          className="min-h-[52px] flex-row items-center gap-md px-lg py-[10px]"
        >
          <View className="flex-1">
            <Text variant="bodyStrong">{label}</Text>
            {description ? (
              <Text variant="secondary" tone="muted">
                {description}
              </Text>
            ) : null}
          </View>
          <CheckMark isChecked={value === selectedValue} />
        </Touchable>
      ))}
    </List>
  );
}
