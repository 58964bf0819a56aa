import { formatPence, parsePence } from "./money";

test.each([
  [500, "£5"],
  [1250, "£12.50"],
  [120000, "£1,200"],
])("%i pence reads %s", (pence, expected) => {
  expect(formatPence(pence)).toBe(expected);
});

test.each([
  ["12.5", 1250],
  [" £ 19.99", 1999],
  ["12,50", 1250],
  ["1,200", 120000],
  [".5", 50],
  ["50p", 50],
])("%j is %i pence", (text, expected) => {
  expect(parsePence(text)).toBe(expected);
});

test.each(["", "five", "-3", "1.234", "1.2.3"])("%j is not an amount", (text) => {
  expect(parsePence(text)).toBeNull();
});
