import { buildSource } from "@bookbag/dev/src/demo/sources";

import { groupSources } from "./groupSources";

function getHeadings(instants: string[], today: string) {
  const sources = instants.map((receivedAt) => buildSource({ receivedAt }));
  return groupSources(sources, today, "Europe/London").map(({ heading }) => heading);
}

test("heads the first source of today, yesterday and each month", () => {
  const days = ["2027-01-12", "2027-01-12", "2027-01-11", "2027-01-04", "2026-12-18"];

  expect(
    getHeadings(
      days.map((day) => `${day}T12:00:00Z`),
      "2027-01-12",
    ),
  ).toEqual(["Today", null, "Yesterday", "January", "December 2026"]);
});

test("dates a source in the household's time zone", () => {
  expect(getHeadings(["2027-06-09T23:30:00Z"], "2027-06-10")).toEqual(["Today"]);
});
