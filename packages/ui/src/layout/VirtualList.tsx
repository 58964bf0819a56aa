import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";
import { View } from "react-native-css/components";

import { Divider } from "../data/Card";
import { spacing } from "../theme/tokens";
import { useRefreshControl } from "./useRefreshControl";

export type VirtualListRef<Item> = FlashListRef<Item>;

export interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  "style" | "contentContainerStyle" | "onRefresh" | "refreshControl"
> {
  ref?: Ref<VirtualListRef<Item>>;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list with the page's padding, for a `Screen` with `isScrollable={false}`. */
export function VirtualList<Item>({ onRefresh, ...listProps }: VirtualListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default a row inserted at the top would appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
    />
  );
}

export interface ListSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `VirtualList`. Consecutive segments look like one `List`. */
export function ListSegment({ children, isFirst, isLast }: ListSegmentProps) {
  return (
    <View className={`overflow-hidden bg-surface ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl } });
