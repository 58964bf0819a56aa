import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactNode, type Ref } from "react";
import { View } from "react-native-css/components";

import { Divider } from "../data/List";
import { spacing } from "../theme/tokens";
import { useScrollPaddingBottom } from "./bottomInset";
import { ItemCountContext, ListCell } from "./ListCell";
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
  const paddingBottom = useScrollPaddingBottom();
  const itemCount = listProps.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // By default a row inserted at the top would appear above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        refreshControl={refreshControl}
      />
    </ItemCountContext>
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
