import { View } from "react-native-css/components";

import { Text } from "../text/Text";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

export function Badge({ label, icon }: { label: string; icon: IconName }) {
  return (
    <View className="shrink flex-row items-center gap-xs rounded-pill bg-border px-[10px] py-[3px]">
      <Icon name={icon} size="sm" tone="muted" />
      <Text variant="secondaryStrong" tone="muted">
        {label}
      </Text>
    </View>
  );
}
