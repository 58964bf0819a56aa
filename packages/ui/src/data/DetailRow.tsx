import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import type { Tone } from "../theme/tone";
import { useHasLargeText } from "../theme/useLineWidth";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

export interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** `value` with `Span` markup. `value` remains what a screen reader says. */
  children?: ReactNode;
  tone?: Tone;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

const rowClass = "min-h-[50px] flex-row items-center gap-md px-lg py-md";

/** A label and its value. A long value wraps under the label. */
export function DetailRow({ icon, label, value, children, tone, hasChevron, isDisabled, onPress }: DetailRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && <Icon name={icon} tone="muted" />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-md">
        <Text tone="muted">{label}</Text>
        <Text variant="bodyStrong" tone={tone}>
          {children ?? value}
        </Text>
      </View>
      {hasChevron && <Icon name="chevronRight" size="sm" tone="muted" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={rowClass}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={`${label}: ${value}`} onPress={onPress} isDisabled={isDisabled} className={rowClass}>
      {content}
    </Touchable>
  );
}
