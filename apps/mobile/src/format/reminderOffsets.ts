import { formatCount, formatList } from "./text";

/** "2 days and 1 day before", "1 day before and on the day", "Off". */
export function formatReminderOffsets(offsetDays: readonly number[]): string {
  const earlierDays = offsetDays.filter((offset) => offset > 0).sort((first, second) => second - first);
  const isOnTheDay = offsetDays.includes(0);
  if (earlierDays.length === 0) return isOnTheDay ? "On the day" : "Off";

  const before = `${formatList(earlierDays.map((offset) => formatCount(offset, "day")))} before`;
  return isOnTheDay ? `${before} and on the day` : before;
}
