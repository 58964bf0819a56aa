import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Text } from "../text/Text";
import type { Tone } from "../theme/tone";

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
      <View className="px-xs">
        <SectionTitle title={title} detail={detail} />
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

export function SectionTitle({ title, detail, tone }: Pick<SectionProps, "title" | "detail"> & { tone?: Tone }) {
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-sm">
      <Text variant="bodyStrong" tone={tone} isHeading>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
