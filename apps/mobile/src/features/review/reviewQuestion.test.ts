import { buildEventFields, buildItem, buildReviewFields } from "@bookbag/dev/src/demo/plan";

import { getReviewQuestion } from "./reviewQuestion";

const TWO_DAYS = ["2026-11-18", "2026-11-19"];

test.each([
  [buildReviewFields("weekday_mismatch", TWO_DAYS), "The 18th is a Wednesday. Which day is it?"],
  [buildReviewFields("weekday_mismatch"), "A day and a date in the letter don’t match. Have we read it right?"],
  [buildReviewFields("to_be_confirmed"), "The school hasn’t confirmed this yet. Keep it in the plan?"],
  [buildReviewFields("stale_relative_date", TWO_DAYS), "This letter was written a while ago. Which day does it mean?"],
  [buildReviewFields("ambiguous_date"), "The date isn’t clear. Is this the right day?"],
  [
    { ...buildReviewFields("ambiguous_date"), seriesId: "swimming" },
    "The letter doesn’t give exact dates. Keep all of these?",
  ],
  [buildReviewFields("other_year_group", [], "Year 6"), "This is for Year 6. Is it for one of yours?"],
  [buildReviewFields("unknown_school"), "We couldn’t tell which school sent this. Who is it for?"],
  [{ ...buildReviewFields("unknown_child"), childIds: [] }, "Who is this for?"],
  [buildReviewFields("unknown_child"), "Who is this for?"],
  [buildReviewFields("low_confidence"), "We’re not sure about this one. Have we read it right?"],
])("the question for $review.reason", (overrides, expected) => {
  expect(getReviewQuestion(buildItem({ ...buildEventFields("2026-11-18"), ...overrides }), "Europe/London")).toBe(
    expected,
  );
});
