import { formatDecimalInput, parseDecimalInput, trimDecimal } from "../decimal-input";

test.each([
  ["2,55", "2.55"],
  ["2.55", "2.55"],
  ["2,", "2."],
  ["1.234,50", "1234.50"],
  ["1,234.50", "1234.50"],
  ["1 234,50", "1234.50"],
])("%s is read as %s", (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test("a value is shown with the locale's separator", () => {
  expect(formatDecimalInput("2.55", ",")).toBe("2,55");
});

test.each([
  ["0.5000", "0.50"],
  ["0.4160", "0.416"],
])("%s trimmed to at least 2 decimals is %s", (value, expected) => {
  expect(trimDecimal(value, 2)).toBe(expected);
});
