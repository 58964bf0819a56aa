import { View } from "react-native-css/components";

import { Icon } from "../data/Icon";
import { childColours } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Field } from "./Field";
import { Touchable } from "./Touchable";

export interface ColourFieldProps {
  label: string;
  /** A child's stored colour. */
  value: string;
  onChange: (value: string) => void;
}

export function ColourField({ label, value, onChange }: ColourFieldProps) {
  const { scheme } = useTheme();
  return (
    <Field label={label}>
      <View role="radiogroup" className="flex-row flex-wrap">
        {childColours.map((colour) => {
          const isChecked = colour.light.solid === value;
          return (
            <Touchable
              key={colour.name}
              role="radio"
              label={colour.name}
              isChecked={isChecked}
              onPress={() => onChange(colour.light.solid)}
              className="items-center justify-center"
            >
              <View
                className="size-[34px] items-center justify-center rounded-pill"
                style={{ backgroundColor: colour[scheme].solid }}
              >
                {isChecked && <Icon name="check" size="sm" tone="inverse" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
