import { Children, type ReactNode } from "react";
import { ScrollView, View } from "react-native-css/components";

import { useLineWidth } from "../theme/useLineWidth";

/** The line width that one column of a `ChipGrid` needs for a label such as "Reception". */
const MIN_COLUMN_WIDTH = 88;

/** Chips that wrap. With `isScrollable` they stay on one line, which spans an unpadded parent. */
export function ChipGroup({ children, isScrollable }: { children: ReactNode; isScrollable?: boolean }) {
  if (!isScrollable) return <View className="flex-row flex-wrap gap-x-sm">{children}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-sm px-lg"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips of equal width, for a long run of short labels. */
export function ChipGrid({ children }: { children: ReactNode }) {
  const columnCount = Math.max(Math.floor(useLineWidth() / MIN_COLUMN_WIDTH), 2);
  return (
    <View className="mx-[-4px] flex-row flex-wrap">
      {Children.map(children, (chip) => (
        <View className="px-xs" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          {chip}
        </View>
      ))}
    </View>
  );
}
