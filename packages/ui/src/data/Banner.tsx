import { View } from "react-native-css/components";

import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import { useHasLargeText } from "../theme/useLineWidth";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

const toneClasses = { primary: "bg-primaryTint", danger: "bg-dangerTint", default: "bg-surface" };

export interface BannerProps {
  title: string;
  message?: string;
  icon: IconName;
  tone?: keyof typeof toneClasses;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Replaces the chevron of a pressable banner. */
  actionLabel?: string;
}

export function Banner({ title, message, icon, tone = "primary", onPress, actionLabel }: BannerProps) {
  const hasLargeText = useHasLargeText();
  const className = `min-h-target flex-row items-center gap-[10px] rounded-field px-[14px] py-[10px] ${toneClasses[tone]}`;
  const content = (
    <>
      {!hasLargeText && <Icon name={icon} tone={tone} />}
      {/* The action moves under the text when it would leave the text too little width. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-[10px] gap-y-xs">
        <View className="shrink grow basis-[200px]">
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </View>
        {onPress && actionLabel ? (
          <Text variant="bodyStrong" tone={tone === "danger" ? "danger" : "primary"}>
            {actionLabel}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-live="polite" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={[title, message, actionLabel].filter(Boolean).join(". ")} onPress={onPress} className={className}>
      {content}
      {!actionLabel && <Icon name="chevronRight" size="sm" tone={tone} />}
    </Touchable>
  );
}
