import { getDeviceLocale } from "../locale";
import { formatCount, formatDecimal, formatMoney, getCurrencySymbol } from "../number-format";

jest.mock("../locale");

function setLanguageTag(languageTag: string): void {
  jest.mocked(getDeviceLocale).mockReturnValue({ languageTag, decimalSeparator: "." });
}

beforeEach(() => setLanguageTag("en-US"));

test.each([
  ["55.00", "USD", "$55.00"],
  ["1234.5", "EUR", "€1,234.50"],
  ["999999999999.99", "USD", "$999,999,999,999.99"],
  ["1200.00", "JPY", "¥1,200"],
])("%s %s is shown as %s", (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test("stored decimals are shown in a currency that has no minor unit", () => {
  expect(formatMoney("1200.50", "JPY")).toBe("¥1,200.50");
});

test("a mileage rate keeps all four decimals", () => {
  expect(formatMoney("0.4163", "USD")).toBe("$0.4163");
});

test.each([
  ["10920.00", "$10,920"],
  ["10920.10", "$10,920.10"],
])("compact shows %s as %s", (amount, expected) => {
  expect(formatMoney(amount, "USD", { compact: true })).toBe(expected);
});

test("money follows the phone's locale", () => {
  setLanguageTag("de-DE");

  expect(formatMoney("1234.50", "EUR")).toBe("1.234,50\u00a0€");
});

test("a rate is padded to the minimum decimals and loses its trailing zeros", () => {
  expect(formatDecimal("1.1000000000", 2)).toBe("1.10");
});

test.each([
  [1, "1 draft"],
  [1200, "1,200 drafts"],
])("a count of %d reads %s", (count, expected) => {
  expect(formatCount(count, "draft")).toBe(expected);
});

test("the currency symbol is found when it follows the amount", () => {
  setLanguageTag("de-DE");

  expect(getCurrencySymbol("EUR")).toBe("€");
});
