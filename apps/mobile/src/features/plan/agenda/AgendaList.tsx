import type { PlanItem } from "@bookbag/api";
import { AgendaHeading, ListSegment, VirtualList, type AgendaHeadingProps, type VirtualListRef } from "@bookbag/ui";
import { memo, useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from "react";

import { formatDate, getRelativeDayName, type LocalDate } from "../../../format/dates";
import { formatCount } from "../../../format/text";
import { PlanItemRow } from "../item/PlanItemRow";
import type { AgendaSection } from "./buildAgenda";

type Entry = { key: string; section: AgendaSection } & (
  { kind: "heading" } | { kind: "item"; item: PlanItem; isFirst: boolean; isLast: boolean }
);

export interface AgendaListProps {
  sections: readonly AgendaSection[];
  today: LocalDate;
  header?: ReactElement;
  /** Each new object scrolls the list to that section, or to the top if it names none. */
  scrollTarget?: { sectionKey?: string };
  /** Called while the member scrolls, with the day at the top of the list. */
  onTopDayChange?: (day: LocalDate) => void;
  onRefresh: () => Promise<unknown>;
}

const GROUP_TITLES = { overdue: "Overdue", undated: "No date", later: "Later" };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

function getHeading(section: AgendaSection, today: LocalDate): AgendaHeadingProps {
  if (section.kind !== "day") {
    const detail = formatCount(section.items.length, "item");
    return { title: GROUP_TITLES[section.kind], detail, isUrgent: section.kind === "overdue" };
  }
  const relativeName = getRelativeDayName(section.day, today);
  return {
    title: relativeName ?? formatDate(section.day, "weekday"),
    detail: formatDate(section.day, relativeName ? "short" : "dayMonth"),
    holidayName: section.holidayName,
    emptyText: section.items.length === 0 && !section.holidayName ? "Nothing planned" : undefined,
  };
}

function toEntries(section: AgendaSection): Entry[] {
  const rows = section.items.map((item, index): Entry => {
    const isLast = index === section.items.length - 1;
    return { kind: "item", key: `${section.key}/${item.id}`, section, item, isFirst: index === 0, isLast };
  });
  return [{ kind: "heading", key: section.key, section }, ...rows];
}

const MemoizedHeading = memo(AgendaHeading);

export function AgendaList({ sections, today, header, scrollTarget, onTopDayChange, onRefresh }: AgendaListProps) {
  const list = useRef<VirtualListRef<Entry>>(null);
  const entries = useMemo(() => sections.flatMap(toEntries), [sections]);
  // A scroll to `scrollTarget` passes other days, and may stop short at the end of the list.
  const isFollowingScroll = useRef(true);

  const scrollToSection = useEffectEvent((sectionKey: string | undefined) => {
    const index = sectionKey ? entries.findIndex(({ key }) => key === sectionKey) : 0;
    isFollowingScroll.current = false;
    // The first section leaves the banners above it in view.
    if (index === 0) list.current?.scrollToTop({ animated: true });
    else if (index > 0) void list.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => {
    if (scrollTarget) scrollToSection(scrollTarget.sectionKey);
  }, [scrollTarget]);

  return (
    <VirtualList
      ref={list}
      testID="agenda"
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item: entry }) =>
        entry.kind === "heading" ? (
          <MemoizedHeading {...getHeading(entry.section, today)} />
        ) : (
          <ListSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            <PlanItemRow item={entry.item} day={entry.section.day} />
          </ListSegment>
        )
      }
      ListHeaderComponent={header}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [top] }) => {
        const day = top?.item.section.kind === "overdue" ? today : top?.item.section.day;
        if (day && isFollowingScroll.current) onTopDayChange?.(day);
      }}
      onScrollBeginDrag={() => {
        isFollowingScroll.current = true;
      }}
      onRefresh={onRefresh}
    />
  );
}
