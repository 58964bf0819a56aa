import { useCallback, useMemo, useState } from "react";

import type { LocalDate } from "../../../format/dates";
import { usePlan, useToday } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";
import { countReviewEntries } from "../../review/buildReviewQueue";
import { isInAgenda, isOpenPayment, sumPence } from "../item/itemRules";
import { buildAgenda } from "./buildAgenda";
import { buildWeeks } from "./buildWeeks";
import { searchItems } from "./searchItems";

/** The state of the Plan screen: its filters, the selected day, and the agenda that results. */
export function useAgenda() {
  const { household } = useHousehold();
  const today = useToday();
  const { query, items, holidays } = usePlan();
  const [chosenChildId, setChildId] = useState<string>();
  /** Undefined while search is closed. */
  const [searchText, setSearchText] = useState<string>();
  const [topDay, setTopDay] = useState(today);
  const [scrollTarget, setScrollTarget] = useState<{ sectionKey?: string; day?: LocalDate }>();

  // Another member may have removed the chosen child.
  const childId = household.children.find(({ id }) => id === chosenChildId)?.id;
  const pinnedDay = scrollTarget?.day;

  const visibleItems = useMemo(
    () => items.filter((item) => isInAgenda(item) && (!childId || item.childIds.includes(childId))),
    [items, childId],
  );
  const sections = useMemo(() => {
    const { timeZone } = household;
    return searchText === undefined
      ? buildAgenda({ items: visibleItems, today, timeZone, holidays, pinnedDays: [today, pinnedDay ?? today] })
      : buildAgenda({ items: searchItems(visibleItems, searchText, household), today, timeZone });
  }, [visibleItems, searchText, holidays, today, pinnedDay, household]);
  const weeks = useMemo(() => buildWeeks(sections, today, household), [sections, today, household]);

  const selectDay = useCallback((day: LocalDate) => {
    setTopDay(day);
    setScrollTarget({ sectionKey: day, day });
  }, []);

  const scrollToTop = useCallback(() => {
    setTopDay(today);
    setScrollTarget({});
  }, [today]);

  return {
    query,
    today,
    sections,
    weeks,
    isPlanEmpty: items.length === 0,
    reviewCount: countReviewEntries(items),
    toPayPence: sumPence(visibleItems.filter(isOpenPayment)),
    undatedCount: sections.find(({ kind }) => kind === "undated")?.items.length ?? 0,
    childId,
    setChildId,
    searchText,
    setSearchText,
    selectedDay: topDay > today ? topDay : today,
    selectDay,
    setTopDay,
    scrollTarget,
    scrollToTop,
    scrollToUndated: () => setScrollTarget({ sectionKey: "undated" }),
  };
}

export type Agenda = ReturnType<typeof useAgenda>;
