import { createContext, use, type ComponentProps, type RefObject } from "react";
import { View } from "react-native";

/** The current length of the enclosing list's data. */
export const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * A FlashList cell that drops a layout event which arrives after the data has shrunk past `index`.
 * FlashList throws on one: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ComponentProps<typeof View> & { index: number }) {
  const itemCount = use(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCount.current) onLayout?.(event);
      }}
    />
  );
}
