import { Button, EmptyState, Screen } from "@bookbag/ui";
import { useState } from "react";

import type { TabScreenProps } from "../../navigation/types";
import { QueryState, StatusNotices } from "../../sync";
import { SubscriptionNotice } from "../billing/SubscriptionNotice";
import { AddSheet } from "./agenda/AddSheet";
import { AgendaList } from "./agenda/AgendaList";
import { EmptyPlan } from "./agenda/EmptyPlan";
import { PlanHeader } from "./agenda/PlanHeader";
import { PlanSummary } from "./agenda/PlanSummary";
import { useAgenda } from "./agenda/useAgenda";
import { useAgendaNavigation } from "./agenda/useAgendaNavigation";

export function PlanScreen(props: TabScreenProps<"Plan">) {
  const agenda = useAgenda();
  useAgendaNavigation(props, agenda);
  const [isAddOpen, setIsAddOpen] = useState(false);
  const { query, sections, searchText, scrollTarget, setSearchText } = agenda;
  const isSearching = searchText !== undefined;
  const hasList = !agenda.isPlanEmpty && sections.length > 0;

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
              {!isSearching && <SubscriptionNotice />}
              {isSearching ? (
                <EmptyState
                  icon="search"
                  tone="muted"
                  title="No matches"
                  message="Try a title, a child’s name or a school."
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
      <AddSheet
        day={agenda.selectedDay}
        childId={agenda.childId}
        isOpen={isAddOpen}
        onClose={() => setIsAddOpen(false)}
      />
    </Screen>
  );
}
