import { View } from "react-native-css/components";

import { Text } from "../text/Text";
import { useHasLargeText } from "../theme/useLineWidth";
import { IconTile } from "./Icon";
import type { IconName } from "./icons";

/** One step or benefit in an explanation. */
export function Point({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible className="flex-row items-start gap-md px-xs">
      {!hasLargeText && <IconTile name={icon} />}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" tone="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
