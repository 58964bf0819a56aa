import type { PlanItem } from "@bookbag/api";
import { Overline, Stack, Text } from "@bookbag/ui";

import { useToday } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";
import { getCountdown, getItemColour, getStatus } from "../item/itemDetails";
import { isUncertain, ITEM_TYPE_LABELS } from "../item/itemRules";

export function ItemHeading({ item }: { item: PlanItem }) {
  const { household } = useHousehold();
  const today = useToday();
  const countdown = getCountdown(item, household.timeZone, today);
  // `ItemReview` already says "Please check".
  const status = isUncertain(item) && !item.isDone ? countdown : (getStatus(item, household) ?? countdown);
  return (
    <Stack gap="sm" paddingX="xs">
      <Overline
        tile={{ name: item.type, tone: "muted", childColour: getItemColour(item, household) }}
        text={[ITEM_TYPE_LABELS[item.type], status?.text].filter(Boolean).join(" · ")}
        tone={status?.tone ?? "muted"}
      />
      <Text variant="largeTitle" isStruck={item.isCancelled} isSelectable>
        {item.title}
      </Text>
    </Stack>
  );
}
