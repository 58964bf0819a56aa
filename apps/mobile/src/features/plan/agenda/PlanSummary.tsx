import { ShortcutRow, Stack, type Shortcut } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { formatPence } from "../../../format/money";
import { StatusNotices } from "../../../sync";
import { SubscriptionNotice } from "../../billing/SubscriptionNotice";
import type { Agenda } from "./useAgenda";

/** What needs attention, above the first day. */
export function PlanSummary({ agenda }: { agenda: Agenda }) {
  const navigation = useNavigation();
  const { reviewCount, toPayPence, undatedCount, childId } = agenda;

  const shortcuts: Shortcut[] = [];
  if (reviewCount > 0) {
    const onPress = () => navigation.navigate("ReviewQueue");
    shortcuts.push({ icon: "review", label: `Needs review · ${reviewCount}`, isUrgent: true, onPress });
  }
  if (toPayPence > 0) {
    const onPress = () => navigation.navigate("Payments", { childId });
    shortcuts.push({ icon: "subscription", label: `To pay · ${formatPence(toPayPence)}`, onPress });
  }
  if (undatedCount > 0) {
    shortcuts.push({ icon: "todo", label: `No date · ${undatedCount}`, onPress: agenda.scrollToUndated });
  }

  return (
    <Stack gap="sm" paddingTop="xs">
      <StatusNotices query={agenda.query} />
      <SubscriptionNotice />
      <ShortcutRow shortcuts={shortcuts} />
    </Stack>
  );
}
