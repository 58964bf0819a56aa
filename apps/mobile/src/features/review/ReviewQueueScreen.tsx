import { BackHeader, Button, EmptyState, Screen, Stack, VirtualList } from "@bookbag/ui";
import { useState } from "react";

import type { StackScreenProps } from "../../navigation/types";
import { QueryState, StatusNotices, usePlan } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { buildReviewQueue, type ReviewEntry } from "./buildReviewQueue";
import { OtherYearsRow } from "./OtherYearsRow";
import { ProposalCard } from "./ProposalCard";
import { QuestionCard } from "./QuestionCard";

type Row = ReviewEntry | "otherYears";

export function ReviewQueueScreen({ navigation, route }: StackScreenProps<"ReviewQueue">) {
  const { timeZone } = useHousehold();
  const { query, items } = usePlan();
  const [isExpanded, setIsExpanded] = useState(false);

  const { entries, otherYearEntries } = buildReviewQueue(items, timeZone, route.params?.itemId);
  const rows: Row[] =
    otherYearEntries.length > 0 ? [...entries, "otherYears", ...(isExpanded ? otherYearEntries : [])] : entries;

  function renderRow(row: Row) {
    if (row === "otherYears") {
      return (
        <OtherYearsRow entries={otherYearEntries} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)} />
      );
    }
    const { item } = row;
    // The key keeps a recycled card from inheriting another card's answer.
    return item.proposal ? (
      <ProposalCard item={item} proposal={item.proposal} />
    ) : (
      <QuestionCard key={item.id} {...row} />
    );
  }

  return (
    <Screen header={<BackHeader title="Needs review" onBack={navigation.goBack} />} isScrollable={rows.length === 0}>
      {rows.length > 0 ? (
        <VirtualList
          data={rows}
          keyExtractor={(row) => (row === "otherYears" ? row : row.item.id)}
          renderItem={({ item: row }) => <Stack paddingTop="md">{renderRow(row)}</Stack>}
          ListHeaderComponent={
            <Stack gap="sm">
              <StatusNotices query={query} />
            </Stack>
          }
          onRefresh={query.refetch}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <EmptyState icon="check" title="All caught up" message="Anything we’re unsure of will wait here.">
              <Button label="Back to the plan" variant="secondary" onPress={navigation.goBack} />
            </EmptyState>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
