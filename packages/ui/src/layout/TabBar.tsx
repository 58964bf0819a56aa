import { View } from "react-native-css/components";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";

export interface Tab {
  label: string;
  icon: IconName;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map((tab) => (
        <TabButton key={tab.label} {...tab} />
      ))}
    </View>
  );
}

function TabButton({ label, icon, isSelected, badgeCount, onPress }: Tab) {
  const tone = isSelected ? "primary" : "muted";
  return (
    <Touchable
      role="tab"
      label={label}
      hint={badgeCount ? `${badgeCount} waiting` : undefined}
      isSelected={isSelected}
      onPress={onPress}
      className="min-h-[54px] flex-1 items-center justify-center gap-[2px] pt-sm pb-xs"
    >
      <View>
        <Icon name={icon} size="lg" tone={tone} isFilled={isSelected} />
        {badgeCount ? (
          <View className="absolute top-[-5px] left-[15px] min-w-[19px] items-center rounded-pill border-2 border-surface bg-primary px-xs">
            <Text variant="caption" tone="onPrimary" numberOfLines={1}>
              {Math.min(badgeCount, 99)}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
