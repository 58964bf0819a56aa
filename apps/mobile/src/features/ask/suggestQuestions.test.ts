import { buildHousehold } from "@bookbag/dev/src/demo/household";
import { buildDemoItems, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import { suggestQuestions } from "./suggestQuestions";

const getSuggestions = (items) => suggestQuestions(items, buildHousehold(), "2026-11-02");

test("draws each suggestion from the plan", () => {
  expect(getSuggestions(buildDemoItems())).toEqual([
    "What’s on tomorrow?",
    "What do I need to pay?",
    "What’s on for Amy next week?",
    "When is Museum trip?",
  ]);
});

test("suggests nothing for an empty plan", () => {
  expect(getSuggestions([])).toEqual([]);
});

test("suggests nothing about a cancelled event", () => {
  expect(getSuggestions([buildItem({ ...buildEventFields("2026-11-03"), isCancelled: true })])).toEqual([]);
});
