import { childColours, palettes } from "./tokens";

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(colour.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test("black on white has the maximum contrast", () => {
  expect(getContrast("#000000", "#ffffff")).toBeCloseTo(21);
});

describe.each(["light", "dark"])("%s scheme", (scheme) => {
  const palette = palettes[scheme];

  describe.each(["background", "surface"])("on %s", (background) => {
    test.each(["text", "textMuted", "primary", "danger"])("%s reaches 4.5:1", (role) => {
      expect(getContrast(palette[role], palette[background])).toBeGreaterThanOrEqual(4.5);
    });

    test.each(childColours)("$name reaches 4.5:1", (colour) => {
      expect(getContrast(colour[scheme].solid, palette[background])).toBeGreaterThanOrEqual(4.5);
    });
  });

  test.each([
    ["onPrimary", "primary"],
    ["onDanger", "danger"],
    ["primary", "primaryTint"],
    ["text", "primaryTint"],
    ["danger", "dangerTint"],
    ["text", "dangerTint"],
    ["text", "highlight"],
    ["textMuted", "border"],
    ["background", "text"],
    ["primaryTint", "text"],
  ])("%s on %s reaches 4.5:1", (foreground, background) => {
    expect(getContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(childColours)("$name on its tint reaches 4.5:1", (colour) => {
    expect(getContrast(colour[scheme].solid, colour[scheme].tint)).toBeGreaterThanOrEqual(4.5);
  });
});
