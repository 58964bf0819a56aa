import { View } from "react-native-css/components";

import { Badge } from "../data/Badge";
import { SectionTitle } from "../layout/Section";
import { Text } from "../text/Text";

export interface AgendaHeadingProps {
  title: string;
  detail?: string;
  holidayName?: string;
  isUrgent?: boolean;
  /** Shown under the heading of a day that has no rows. */
  emptyText?: string;
}

export function AgendaHeading({ title, detail, holidayName, isUrgent, emptyText }: AgendaHeadingProps) {
  return (
    <View className={`gap-xs px-xs pt-lg ${emptyText ? "" : "pb-sm"}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-sm gap-y-xs">
        <SectionTitle title={title} detail={detail} tone={isUrgent ? "danger" : "default"} />
        {holidayName ? <Badge icon="holiday" label={holidayName} /> : null}
      </View>
      {emptyText ? <Text tone="muted">{emptyText}</Text> : null}
    </View>
  );
}
