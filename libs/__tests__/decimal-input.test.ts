import { formatDecimalInput, parseDecimalInput } from "../decimal-input";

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
