import {
  completeNumber,
  isNumberPrefix,
  setAttributeValue,
  toAttributeFilters,
} from "../attribute-values";

test("an empty value removes only that attribute", () => {
  expect(setAttributeValue({ order: "PO-7", phase: "Build" }, "order", "")).toEqual({
    phase: "Build",
  });
});

test("a filter joins the attribute's id and its value", () => {
  expect(toAttributeFilters({ order: "PO:7" })).toEqual(["order:PO:7"]);
});

test.each([
  [".5", "0.5"],
  ["-.5", "-0.5"],
  ["12.", "12"],
  ["-", ""],
])("the prefix %s completes to %j", (prefix, expected) => {
  expect(completeNumber(prefix)).toBe(expected);
});

test.each(["1e5", "1.2.3", "12-", "1234567890123456"])("%s is not a number prefix", (text) => {
  expect(isNumberPrefix(text)).toBe(false);
});
