import type { ReactNode } from "react";
import { ScrollView, View } from "react-native-css/components";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { Overlay } from "./Overlay";

export interface SheetProps {
  children: ReactNode;
  isOpen: boolean;
  title: string;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
}

export function Sheet({ children, isOpen, title, footer, onClose }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay isOpen={isOpen} position="flex-end" onClose={onClose}>
      <View className="shrink rounded-t-sheet bg-background" style={{ paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-sm pt-lg pr-lg pb-md pl-[20px]">
          <View className="flex-1">
            <Text variant="title">{title}</Text>
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          className="grow-0"
          contentContainerClassName="gap-lg px-lg pb-lg"
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer ? <View className="gap-sm px-lg pb-md">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
