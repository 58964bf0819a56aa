import { View } from "react-native-css/components";

import { Text } from "../text/Text";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

const toneClasses = { muted: "bg-border", primary: "bg-primaryTint", danger: "bg-dangerTint" };

export interface BadgeProps {
  label: string;
  tone?: keyof typeof toneClasses;
  icon?: IconName;
}

export function Badge({ label, tone = "muted", icon }: BadgeProps) {
  return (
    <View className={`shrink flex-row items-center gap-xs rounded-pill px-[10px] py-[3px] ${toneClasses[tone]}`}>
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <Text variant="secondaryStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
