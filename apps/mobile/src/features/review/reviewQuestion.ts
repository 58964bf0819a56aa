import type { PlanItem } from "@bookbag/api";

import { formatDate } from "../../format/dates";
import { getSchedule } from "../plan/item/schedule";

function getWeekdayQuestion(item: PlanItem, timeZone: string, hasChoice: boolean): string {
  // Extraction dates the item by the day of the month that the letter gave.
  const day = getSchedule(item, timeZone)?.firstDay;
  if (!day || !hasChoice) return "A day and a date in the letter don’t match. Have we read it right?";
  return `The ${formatDate(day, "ordinalDay")} is a ${formatDate(day, "weekday")}. Which day is it?`;
}

/** Whether a member has to say, or to confirm, which children `item` is for. */
export function needsChildChoice(item: PlanItem): boolean {
  const reason = item.review?.reason;
  return item.childIds.length === 0 || reason === "unknown_child" || reason === "unknown_school";
}

/** The one thing that a member has to decide about `item`. */
export function getReviewQuestion(item: PlanItem, timeZone: string): string {
  const hasChoice = (item.review?.candidateDates.length ?? 0) > 1;
  switch (item.review?.reason) {
    case "weekday_mismatch":
      return getWeekdayQuestion(item, timeZone, hasChoice);
    case "to_be_confirmed":
      return "The school hasn’t confirmed this yet. Keep it in the plan?";
    case "stale_relative_date":
      return `This letter was written a while ago. ${hasChoice ? "Which day does it mean?" : "Is this the right day?"}`;
    case "ambiguous_date":
      if (item.seriesId && !hasChoice) return "The letter doesn’t give exact dates. Keep all of these?";
      return `The date isn’t clear. ${hasChoice ? "Which day is it?" : "Is this the right day?"}`;
    case "other_year_group":
      return `This is for ${item.review.audienceLabel ?? "another year group"}. Is it for one of yours?`;
    case "unknown_school":
      return "We couldn’t tell which school sent this. Who is it for?";
    default:
      return needsChildChoice(item) ? "Who is this for?" : "We’re not sure about this one. Have we read it right?";
  }
}
