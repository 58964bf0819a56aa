import { View } from "react-native-css/components";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";

export interface Shortcut {
  icon: IconName;
  label: string;
  isUrgent?: boolean;
  onPress: () => void;
}

/** Banners that share a row, and wrap when their labels do not fit. */
export function ShortcutRow({ shortcuts }: { shortcuts: readonly Shortcut[] }) {
  if (shortcuts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-sm">
      {shortcuts.map(({ icon, label, isUrgent, onPress }) => {
        const tone = isUrgent ? "primary" : "default";
        return (
          <Touchable
            key={icon}
            label={label}
            onPress={onPress}
            className={`max-w-full grow flex-row items-center gap-sm rounded-field px-md py-sm ${isUrgent ? "bg-primaryTint" : "bg-surface"}`}
          >
            <Icon name={icon} tone={tone} />
            <View className="shrink grow">
              <Text variant="bodyStrong" tone={tone}>
                {label}
              </Text>
            </View>
            {shortcuts.length === 1 && <Icon name="chevronRight" size="sm" tone={tone} />}
          </Touchable>
        );
      })}
    </View>
  );
}
