import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { View } from "react-native-css/components";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Spinner } from "../states/Spinner";
import { Text } from "../text/Text";

export interface PageThumbnailProps {
  /** Shown under the picture. */
  caption: string;
  accessibilityLabel: string;
  uri?: string | null;
  /** Shown when there is no `uri`. Without either, a spinner shows. */
  icon?: IconName;
  hasWarning?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One page of a letter, for a wrapping `Inline`. */
export function PageThumbnail({ caption, uri, icon, hasWarning, ...props }: PageThumbnailProps) {
  const borderClass = hasWarning ? "border-2 border-danger" : "border border-border";
  return (
    <Touchable
      label={props.accessibilityLabel}
      isDisabled={props.isDisabled}
      onPress={props.onPress}
      className="w-[108px] gap-xs"
    >
      <View className={`h-[144px] items-center justify-center overflow-hidden rounded-field bg-surface ${borderClass}`}>
        {uri ? (
          // The file is already on disk, and expo-image's own disk cache would outlive a sign-out.
          <Image source={{ uri }} style={StyleSheet.absoluteFill} contentPosition="top" cachePolicy="memory" alt="" />
        ) : icon ? (
          <Icon name={icon} size="lg" tone="primary" />
        ) : (
          <Spinner label="Loading" />
        )}
      </View>
      <Text variant="secondary" tone={hasWarning ? "danger" : "muted"} align="center">
        {caption}
      </Text>
    </Touchable>
  );
}
