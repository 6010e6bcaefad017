import { amountTextSchema, optionalDecimalTextSchema } from "../schemas";

test.each([
  ["12.", "12"],
  [".5", "0.5"],
  ["007.50", "7.5"],
  ["999999999999.99", "999999999999.99"],
])("the amount %s is sent as %s", (text, expected) => {
  expect(amountTextSchema.parse(text)).toBe(expected);
});

test.each([
  ["", "Enter a number greater than 0."],
  ["0.00", "Enter a number greater than 0."],
  ["-5", "Enter a number greater than 0."],
  ["1.234", "Use at most 2 decimals."],
  ["1e3", "Enter a number, using digits only."],
  ["1.2.3", "Enter a number, using digits only."],
  ["1000000000000", "That number is too large."],
])("the amount %j is refused with: %s", (text, expected) => {
  expect(amountTextSchema.safeParse(text).error?.issues[0]?.message).toBe(expected);
});

test("an empty optional decimal is null", () => {
  expect(optionalDecimalTextSchema({ maxDecimals: 2 }).parse("")).toBeNull();
});
