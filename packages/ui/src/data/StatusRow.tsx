import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import { useHasLargeText } from "../theme/useLineWidth";
import { Icon, IconTile } from "./Icon";
import type { IconName } from "./icons";

export interface StatusLabelProps {
  label: string;
  icon: IconName;
  tone: "muted" | "primary" | "danger";
}

export interface StatusRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  status: StatusLabelProps;
  /** A button beside the row, which a screen reader reaches separately. */
  action?: ReactNode;
  onPress: () => void;
}

/** A row for something that passes through states, such as a letter that is being read. */
export function StatusRow({ icon, title, subtitle, status, action, onPress }: StatusRowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? "" : "flex-row items-center"}>
      <Touchable
        label={[title, subtitle, status.label].join(", ")}
        onPress={onPress}
        className="shrink grow flex-row items-center gap-md px-[14px] py-md"
      >
        {!hasLargeText && <IconTile name={icon} tone={status.tone} />}
        <View className="flex-1 gap-[2px]">
          <Text variant="bodyStrong" numberOfLines={hasLargeText ? 4 : 2}>
            {title}
          </Text>
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
          <View className="flex-row items-center gap-xs">
            <Icon name={status.icon} size="sm" tone={status.tone} />
            <Text variant="secondaryStrong" tone={status.tone}>
              {status.label}
            </Text>
          </View>
        </View>
        {!action && <Icon name="chevronRight" size="sm" tone="muted" />}
      </Touchable>
      {action ? <View className={hasLargeText ? "self-start px-[14px] pb-sm" : "pr-lg"}>{action}</View> : null}
    </View>
  );
}
