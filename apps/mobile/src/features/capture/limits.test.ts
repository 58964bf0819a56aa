import { hasEnoughText } from "./limits";

test.each([
  { text: "a".repeat(19), expected: false },
  { text: "a".repeat(20), expected: true },
  { text: "a | b | c\n\n".repeat(5), expected: false },
])("hasEnoughText($text) is $expected", ({ text, expected }) => {
  expect(hasEnoughText(text)).toBe(expected);
});
