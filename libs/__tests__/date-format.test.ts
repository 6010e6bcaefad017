import { formatDate, formatDateRange, formatRelativeDate, formatTimeAgo } from "../date-format";
import { getDeviceLocale } from "../locale";

jest.mock("../locale");

function setLanguageTag(languageTag: string): void {
  jest.mocked(getDeviceLocale).mockReturnValue({ languageTag, decimalSeparator: "." });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 12, 0) });
  setLanguageTag("en-US");
});

test("a date in another year names the year", () => {
  expect(formatDate("2023-10-23")).toBe("Oct 23, 2023");
});

test.each([
  ["2027-01-13", "Yesterday"],
  ["2027-01-14", "Today"],
  ["2027-01-15", "Tomorrow"],
  ["2027-01-12", "Jan 12"],
])("%s reads %s", (date, expected) => {
  expect(formatRelativeDate(date)).toBe(expected);
});

test.each([
  ["2027-01-11", "2027-01-17", "Jan 11 – 17"],
  ["2027-01-25", "2027-02-03", "Jan 25 – Feb 3"],
  ["2026-12-28", "2027-01-03", "Dec 28, 2026 – Jan 3, 2027"],
  ["2026-12-07", "2026-12-13", "Dec 7 – Dec 13, 2026"],
])("%s to %s reads %s", (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test("a range names the month last where the day comes first", () => {
  setLanguageTag("en-GB");

  expect(formatDateRange("2027-01-11", "2027-01-17")).toBe("11 – 17 Jan");
});

test.each([
  [new Date(2027, 0, 14, 12, 1), "just now"],
  [new Date(2027, 0, 14, 11, 55), "5 min ago"],
  [new Date(2027, 0, 14, 9, 0), "3 h ago"],
  [new Date(2027, 0, 13, 9, 0), "yesterday"],
  [new Date(2027, 0, 11, 9, 0), "3 days ago"],
  [new Date(2027, 0, 2, 9, 0), "on Jan 2"],
])("the instant %s reads %s", (instant, expected) => {
  expect(formatTimeAgo(instant.toISOString())).toBe(expected);
});
