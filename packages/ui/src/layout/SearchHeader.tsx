import { View } from "react-native-css/components";

import { IconButton } from "../controls/IconButton";
import { TextField } from "../controls/TextField";

export interface SearchHeaderProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

/** Replaces a `LargeTitleHeader` during a search. */
export function SearchHeader({ label, onClose, ...inputProps }: SearchHeaderProps) {
  return (
    <View className="flex-row items-center gap-sm px-lg py-sm">
      <View className="flex-1">
        <TextField
          {...inputProps}
          label={label}
          placeholder={label}
          isLabelHidden
          variant="pill"
          icon="search"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <IconButton icon="close" label="Close search" onPress={onClose} />
    </View>
  );
}
