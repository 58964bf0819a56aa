import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";

export interface LargeTitleHeaderProps {
  title: string;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function LargeTitleHeader({ title, actions }: LargeTitleHeaderProps) {
  return (
    <View className="min-h-row flex-row items-center gap-sm py-sm pr-lg pl-[20px]">
      <View className="flex-1">
        <Text variant="largeTitle" numberOfLines={title.includes(" ") ? 2 : 1} shrinksToFit>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

export interface BackHeaderProps {
  title?: string;
  onBack: () => void;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function BackHeader({ title, onBack, isModal, actions }: BackHeaderProps) {
  return (
    <View className="flex-row items-center gap-sm px-lg py-sm">
      <IconButton icon={isModal ? "close" : "back"} label={isModal ? "Close" : "Back"} onPress={onBack} />
      <View className="flex-1">
        {title ? (
          <Text variant="headline" align="center" numberOfLines={2} isHeading>
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-target flex-row gap-sm">{actions}</View>
    </View>
  );
}
