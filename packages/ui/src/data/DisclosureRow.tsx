import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import { Icon } from "./Icon";

export interface DisclosureRowProps {
  title: string;
  subtitle: string;
  isExpanded: boolean;
  /** A text `Button` that acts on everything folded into the row. */
  action: ReactNode;
  onToggle: () => void;
}

/** A card that stands for several folded rows. */
export function DisclosureRow({ title, subtitle, isExpanded, action, onToggle }: DisclosureRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-md rounded-card bg-surface px-lg py-sm">
      <Touchable
        label={`${title}, ${subtitle}`}
        isExpanded={isExpanded}
        onPress={onToggle}
        className="shrink grow basis-[180px] justify-center"
      >
        <View className="flex-row items-center gap-xs">
          <Text variant="bodyStrong">{title}</Text>
          <Icon name={isExpanded ? "chevronDown" : "chevronRight"} size="sm" tone="muted" />
        </View>
        <Text variant="secondary" tone="muted">
          {subtitle}
        </Text>
      </Touchable>
      {action}
    </View>
  );
}
