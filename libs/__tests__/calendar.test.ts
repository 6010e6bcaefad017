import { addCalendarDays, countDaysBetween, getWeekDates, getWeekStart } from "../calendar";

test.each([
  ["2018-07-15", 1, "2018-07-09"],
  ["2018-07-15", 0, "2018-07-15"],
  ["2018-07-15", 6, "2018-07-14"],
  ["2027-01-01", 1, "2026-12-28"],
])("the week of %s with start day %d begins on %s", (date, weekStartDay, expected) => {
  expect(getWeekStart(date, weekStartDay)).toBe(expected);
});

test("a week's dates continue into the next month", () => {
  expect(getWeekDates("2026-03-30").slice(1, 3)).toEqual(["2026-03-31", "2026-04-01"]);
});

test("adding a day reaches February 29 in a leap year", () => {
  expect(addCalendarDays("2028-02-28", 1)).toBe("2028-02-29");
});

test("the count of days to an earlier date is negative", () => {
  expect(countDaysBetween("2026-03-30", "2026-03-01")).toBe(-29);
});
