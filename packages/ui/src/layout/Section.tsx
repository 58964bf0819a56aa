import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Text } from "../text/Text";

export interface SectionProps {
  title: string;
  /** Muted text beside the title. */
  detail?: string;
  /** Muted text under the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, detail, footnote, children }: SectionProps) {
  return (
    <View className="gap-sm">
      <View className="flex-row flex-wrap items-baseline gap-x-sm px-xs">
        <Text variant="bodyStrong" isHeading>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {footnote ? (
        <View className="px-xs">
          <Text variant="secondary" tone="muted">
            {footnote}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
