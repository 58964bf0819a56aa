import { BackHeader, Button, EmptyState, Screen, Stack, Text } from "@bookbag/ui";

import { formatPence } from "../../format/money";
import { formatCount } from "../../format/text";
import type { StackScreenProps } from "../../navigation/types";
import { QueryState, StatusNotices, usePlan, useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { AgendaList } from "./agenda/AgendaList";
import { buildAgenda } from "./agenda/buildAgenda";
import { isOpenPayment, sumPence } from "./item/itemRules";

export function PaymentsScreen({ navigation, route }: StackScreenProps<"Payments">) {
  const { children, timeZone } = useHousehold().household;
  const today = useToday();
  const { query, items } = usePlan();
  const child = children.find(({ id }) => id === route.params?.childId);
  const payments = items.filter((item) => isOpenPayment(item) && (!child || item.childIds.includes(child.id)));

  return (
    <Screen header={<BackHeader title="To pay" onBack={navigation.goBack} />} isScrollable={payments.length === 0}>
      {payments.length > 0 ? (
        <AgendaList
          sections={buildAgenda({ items: payments, today, timeZone })}
          today={today}
          onRefresh={query.refetch}
          header={
            <Stack paddingTop="xs">
              <StatusNotices query={query} />
              <Stack gap="none" paddingX="xs">
                <Text variant="largeTitle">{formatPence(sumPence(payments))}</Text>
                <Text tone="muted">
                  {formatCount(payments.length, "payment")}
                  {child && ` for ${child.firstName}`}. Tick each one when it’s paid.
                </Text>
              </Stack>
            </Stack>
          }
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <EmptyState icon="check" title="All paid up" message="There’s nothing to pay right now.">
              <Button label="Back to the plan" variant="secondary" onPress={navigation.goBack} />
            </EmptyState>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
