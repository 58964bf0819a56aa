/**
 * Converts between an instant and a zone's wall clock, each in milliseconds since 1970.
 * It asks `Intl` for numeric fields only. @date-fns/tz needs polyfills and their zone data on Hermes.
 */

const DAY_MS = 86_400_000;

// Creating a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** The UTC fields of the result are what a clock in `timeZone` shows at `instantMs`, to the minute. */
export function toWallClockMs(instantMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(instantMs);
  const getField = (type: Intl.DateTimeFormatPartTypes) => Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines number the hour after midnight 24.
  return Date.UTC(getField("year"), getField("month") - 1, getField("day"), getField("hour") % 24, getField("minute"));
}

/** A time that a clock change repeats is its first occurrence. One that it skips moves forward. */
export function fromWallClockMs(wallClockMs: number, timeZone: string): number {
  const applyOffsetAt = (instantMs: number) => wallClockMs - (toWallClockMs(instantMs, timeZone) - instantMs);
  const beforeChangeMs = applyOffsetAt(wallClockMs - DAY_MS);
  const afterChangeMs = applyOffsetAt(wallClockMs + DAY_MS);
  const isMatch = (instantMs: number) => toWallClockMs(instantMs, timeZone) === wallClockMs;
  return [beforeChangeMs, afterChangeMs].find(isMatch) ?? beforeChangeMs;
}
