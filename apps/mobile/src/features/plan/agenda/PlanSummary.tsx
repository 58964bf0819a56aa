import { Banner, Chip, ChipGroup, Stack } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { formatPence } from "../../../format/money";
import { StatusNotices } from "../../../sync";
import type { Agenda } from "./useAgenda";

/** What needs attention, above the first day. */
export function PlanSummary({ agenda }: { agenda: Agenda }) {
  const navigation = useNavigation();
  const { reviewCount, toPayPence, undatedCount, childId } = agenda;
  return (
    <Stack gap="sm" paddingTop="xs">
      <StatusNotices query={agenda.query} />
      {reviewCount > 0 && (
        <Banner
          icon="review"
          title={`Needs review · ${reviewCount}`}
          onPress={() => navigation.navigate("ReviewQueue")}
        />
      )}
      {(toPayPence > 0 || undatedCount > 0) && (
        <ChipGroup>
          {toPayPence > 0 && (
            <Chip
              icon="subscription"
              label={`To pay: ${formatPence(toPayPence)}`}
              onPress={() => navigation.navigate("Payments", { childId })}
            />
          )}
          {undatedCount > 0 && (
            <Chip icon="todo" label={`No date · ${undatedCount}`} onPress={agenda.scrollToUndated} />
          )}
        </ChipGroup>
      )}
    </Stack>
  );
}
