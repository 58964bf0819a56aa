import { assembleText } from "./assembleText";

function createLine(text: string, left: number, top: number, width = 200, height = 20) {
  return { text, frame: { left, top, width, height } };
}

test("rebuilds the rows of a table that was recognised column by column", () => {
  const lines = [
    createLine("Museum trip", 300, 102),
    createLine("Harvest festival", 300, 151),
    createLine("13 November", 20, 100),
    createLine("20 November", 20, 150),
  ];

  expect(assembleText(lines)).toBe("13 November | Museum trip\n20 November | Harvest festival");
});

test("follows a row that slopes across a tilted photo", () => {
  const lines = [
    createLine("Monday", 20, 100),
    createLine("Tuesday", 20, 126),
    createLine("PE", 300, 108),
    createLine("Swimming", 300, 134),
    createLine("Year 3", 600, 116),
    createLine("Year 4", 600, 142),
  ];

  expect(assembleText(lines)).toBe("Monday | PE | Year 3\nTuesday | Swimming | Year 4");
});

test("keeps tilted lines of prose apart although their frames overlap", () => {
  const lines = [createLine("Year 3 will visit", 20, 100, 800, 60), createLine("the museum.", 21, 125, 800, 60)];

  expect(assembleText(lines)).toBe("Year 3 will visit\nthe museum.");
});

test("separates paragraphs with a blank line", () => {
  const lines = [createLine("Dear parents,", 20, 100), createLine("The trip is on Friday.", 20, 150)];

  expect(assembleText(lines)).toBe("Dear parents,\n\nThe trip is on Friday.");
});

test("keeps the recognised order when a line has no frame", () => {
  expect(assembleText([createLine("First", 20, 200), { text: "Second" }])).toBe("First\nSecond");
});

test("returns an empty string for a page with no lines", () => {
  expect(assembleText([])).toBe("");
});
