import type { Region } from "@bookbag/api";
import type { Option } from "@bookbag/ui";

export const regionOptions: Option<Region>[] = [
  { value: "england_and_wales", label: "England and Wales" },
  { value: "scotland", label: "Scotland" },
  { value: "northern_ireland", label: "Northern Ireland" },
];

const COMMON_TIME_ZONES = [
  "Europe/London",
  "Europe/Dublin",
  "Europe/Gibraltar",
  "Europe/Paris",
  "Asia/Nicosia",
  "Asia/Dubai",
  "Asia/Singapore",
  "Australia/Sydney",
  "America/New_York",
];

/** Hermes cannot list the time zones, so any other one is reached by being the phone's own. */
export function getTimeZoneOptions(currentTimeZone: string): Option<string>[] {
  const phoneTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return [...new Set([...COMMON_TIME_ZONES, phoneTimeZone, currentTimeZone])].map((timeZone) => ({
    value: timeZone,
    label: timeZone.replace(/.*\//, "").replaceAll("_", " "),
    description: timeZone === phoneTimeZone ? "This phone’s time zone" : undefined,
  }));
}
