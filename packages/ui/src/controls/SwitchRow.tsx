import { Switch } from "react-native";

import { ListRow, type ListRowProps } from "../data/ListRow";
import { palettes } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "isDisabled"> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { palette } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ true: palette.primary, false: palette.outline }}
          ios_backgroundColor={palette.outline}
          thumbColor={palettes.light.surface}
        />
      }
    />
  );
}
