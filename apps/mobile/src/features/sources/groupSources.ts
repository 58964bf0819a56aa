import type { Source } from "@bookbag/api";

import { formatDate, getRelativeDayName, toLocalDate, type LocalDate } from "../../format/dates";

export interface SourceEntry {
  source: Source;
  /** Set on the first source of each group. */
  heading: string | null;
  isLastInGroup: boolean;
}

function getHeading(date: LocalDate, today: LocalDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return getRelativeDayName(date, today) ?? formatDate(date, isThisYear ? "month" : "monthYear");
}

/** Groups `sources`, which are newest first, into today, yesterday and months. */
export function groupSources(sources: Source[], today: LocalDate, timeZone: string): SourceEntry[] {
  const headings = sources.map(({ receivedAt }) => getHeading(toLocalDate(receivedAt, timeZone), today));
  return sources.map((source, index) => ({
    source,
    heading: headings[index] === headings[index - 1] ? null : (headings[index] ?? null),
    isLastInGroup: headings[index] !== headings[index + 1],
  }));
}
