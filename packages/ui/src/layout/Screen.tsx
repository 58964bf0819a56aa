import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { ScrollView, View } from "react-native-css/components";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomInsetContext } from "./bottomInset";
import { gapClasses, type Gap } from "./Stack";
import { useRefreshControl } from "./useRefreshControl";

export interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content: a `LargeTitleHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** Fixed under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. It then has no padding either. */
  isScrollable?: boolean;
  /** True inside the tab navigator, whose bar covers the bottom inset. */
  hasTabBar?: boolean;
  gap?: Gap;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  gap = "lg",
  onRefresh,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Without a footer the content scrolls under the home indicator.
  const [frameInset, contentInset] = footer ? [bottomInset, 0] : [0, bottomInset];
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: frameInset }}
    >
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            className="flex-1"
            contentContainerClassName="grow"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            <View className={`grow px-lg pt-sm pb-xl ${gapClasses[gap]}`} style={{ marginBottom: contentInset }}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">
            <BottomInsetContext value={contentInset}>{children}</BottomInsetContext>
          </View>
        )}
        {footer ? <View className="gap-sm px-lg pt-sm pb-md">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
