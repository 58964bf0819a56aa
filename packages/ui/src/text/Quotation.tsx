import type { ReactNode } from "react";
import { Text as StyledText, View } from "react-native-css/components";

import { Text } from "./Text";

/** A highlighted run inside `Text`. */
export function Highlight({ children }: { children: ReactNode }) {
  return <StyledText className="bg-highlight">{children}</StyledText>;
}

export interface QuotationProps {
  before?: string;
  highlight?: string;
  after?: string;
}

/** Words from a letter, shown inside a `Card`. */
export function Quotation({ before, highlight, after }: QuotationProps) {
  return (
    <View className="rounded-field bg-background px-md py-[10px]">
      <Text isSelectable>
        {before}
        {highlight ? <Highlight>{highlight}</Highlight> : null}
        {after}
      </Text>
    </View>
  );
}
