import { Button, EmptyState, Screen } from "@bookbag/ui";
import { useEffect, useState } from "react";

import type { TabScreenProps } from "../../navigation/types";
import { QueryState, StatusNotices } from "../../sync";
import { AddSheet } from "./agenda/AddSheet";
import { AgendaList } from "./agenda/AgendaList";
import { EmptyPlan } from "./agenda/EmptyPlan";
import { PlanHeader } from "./agenda/PlanHeader";
import { PlanSummary } from "./agenda/PlanSummary";
import { useAgenda } from "./agenda/useAgenda";

export function PlanScreen({ navigation, route }: TabScreenProps<"Plan">) {
  const agenda = useAgenda();
  const [isAddOpen, setIsAddOpen] = useState(false);
  const { query, sections, searchText, scrollTarget, scrollToTop, selectDay, setSearchText } = agenda;
  const isSearching = searchText !== undefined;
  const hasList = !agenda.isPlanEmpty && sections.length > 0;

  // A reminder for several items opens the plan at their day.
  const requestedDay = route.params?.date;
  useEffect(() => {
    if (!requestedDay) return;
    selectDay(requestedDay);
    navigation.setParams({ date: undefined });
  }, [requestedDay, selectDay, navigation]);

  useEffect(
    () => navigation.addListener("tabPress", () => navigation.isFocused() && scrollToTop()),
    [navigation, scrollToTop],
  );

  return (
    <Screen
      hasTabBar
      header={<PlanHeader agenda={agenda} onAdd={() => setIsAddOpen(true)} />}
      isScrollable={!hasList}
      onRefresh={query.refetch}
    >
      {hasList ? (
        <AgendaList
          key={isSearching ? "results" : "agenda"}
          sections={sections}
          today={agenda.today}
          {...(!isSearching && {
            header: <PlanSummary agenda={agenda} />,
            scrollTarget,
            onTopDayChange: agenda.setTopDay,
          })}
          onRefresh={query.refetch}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <>
              <StatusNotices query={query} />
              {isSearching ? (
                <EmptyState
                  icon="search"
                  tone="muted"
                  title="No matches"
                  message="Try a word from the title, a child’s name or a school."
                >
                  <Button label="Clear search" variant="secondary" onPress={() => setSearchText(undefined)} />
                </EmptyState>
              ) : (
                <EmptyPlan />
              )}
            </>
          )}
        </QueryState>
      )}
      <AddSheet day={agenda.selectedDay} isOpen={isAddOpen} onClose={() => setIsAddOpen(false)} />
    </Screen>
  );
}
