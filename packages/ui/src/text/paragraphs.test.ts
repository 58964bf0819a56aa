import { splitParagraphs } from "./paragraphs";

function getHighlights(text: string, start: number, end: number) {
  return splitParagraphs(text, { start, end }).map(({ highlighted }) => highlighted);
}

test("splits at blank lines and keeps single line breaks", () => {
  const paragraphs = splitParagraphs("Dear parents,\n \nMonday | PE\nFriday | Trip\n");

  expect(paragraphs.map(({ after }) => after)).toEqual(["Dear parents,", "Monday | PE\nFriday | Trip"]);
});

test("counts an emoji before the highlight as two offsets", () => {
  expect(getHighlights("🎉 Hello\n\nTrip on Friday.", 18, 24)).toEqual(["", "Friday"]);
});

test("highlights each paragraph that the range crosses", () => {
  expect(getHighlights("Museum trip\n\nFriday at nine", 7, 19)).toEqual(["trip", "Friday"]);
});

test("highlights nothing for a range beyond the text", () => {
  expect(getHighlights("Short", 40, 50)).toEqual([""]);
});
