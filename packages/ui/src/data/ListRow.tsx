import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import { useHasLargeText } from "../theme/useLineWidth";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row. */
  value?: string;
  icon?: IconName;
  /** An `Avatar` or `IconTile`, instead of `icon`. */
  leading?: ReactNode;
  /** A `Spinner`, or a control when the row has no `onPress`. Replaces the chevron. */
  trailing?: ReactNode;
  /** `primary` and `danger` mark the row as an action, which has no chevron. */
  tone?: "default" | "primary" | "danger";
  isDisabled?: boolean;
  onPress?: () => void;
}

const rowClass = "min-h-row flex-row items-center gap-md px-lg py-[10px]";

export function ListRow({ title, subtitle, value, icon, tone = "default", onPress, ...props }: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const hasChevron = onPress && tone === "default";
  const leading = icon ? <Icon name={icon} tone={tone === "default" ? "muted" : tone} /> : props.leading;
  const content = (
    <>
      {!hasLargeText && leading}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <View className="max-w-[45%]">
          <Text tone="muted" align="end">
            {value}
          </Text>
        </View>
      ) : null}
      {props.trailing ?? (hasChevron && <Icon name="chevronRight" size="sm" tone="muted" />)}
    </>
  );

  if (!onPress) return <View className={rowClass}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={onPress}
      isDisabled={props.isDisabled}
      className={rowClass}
    >
      {content}
    </Touchable>
  );
}
