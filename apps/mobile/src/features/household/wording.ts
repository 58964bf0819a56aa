import type { FeedError, Household, Role, School } from "@bookbag/api";

import { formatCount } from "../../format/text";

export const roleLabels: Record<Role, string> = { owner: "Owner", adult: "Adult", helper: "Helper" };

export const roleDescriptions: Record<Role, string> = {
  owner: "Manages members and the subscription",
  adult: "A parent or carer",
  helper: "A childminder, grandparent or nanny",
};

export const feedErrorMessages: Record<FeedError, string> = {
  unreachable: "The school’s website isn’t answering. We’ll keep trying.",
  not_found: "The link no longer works. The school may have changed it.",
  not_a_calendar: "That link is a web page, not a calendar. Look for “Subscribe” or “iCal” on it.",
  address_refused: "We can only read calendars on public websites.",
  too_large: "That calendar is too big for us to read.",
  empty: "The calendar has no events in it.",
};

export function describeFeed(school: School): string {
  if (!school.calendarFeedUrl) return "No calendar link";
  if (school.isFeedPending) return "Checking the calendar…";
  if (school.feedError) return "Couldn’t read the calendar";
  return `Calendar linked · ${formatCount(school.feedEventCount ?? 0, "event")}`;
}

export function getOwnerName({ members }: Household): string {
  return members.find(({ role }) => role === "owner")?.displayName ?? "the owner";
}
