import { addMonths, endOfMonth, startOfMonth } from "date-fns";

import {
  addCalendarDays,
  getWeekEnd,
  getWeekStart,
  parseCalendarDate,
  toCalendarDate,
} from "./calendar";

/** Both ends are calendar dates, and both are included. */
export type DateRange = { startDate: string; endDate: string };

export type RangePreset =
  | "thisWeek"
  | "lastWeek"
  | "thisMonth"
  | "lastMonth"
  | "last3Months"
  | "thisYear"
  | "lastYear"
  | "allTime";

/** The dates that the server accepts. */
const ALL_TIME: DateRange = { startDate: "1970-01-01", endDate: "2099-12-31" };

function getWeekRange(date: string, weekStartDay: number): DateRange {
  const startDate = getWeekStart(date, weekStartDay);
  return { startDate, endDate: getWeekEnd(startDate) };
}

/** Returns the month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: string, monthOffset = 0): DateRange {
  const monthStart = addMonths(startOfMonth(parseCalendarDate(date)), monthOffset);
  return { startDate: toCalendarDate(monthStart), endDate: toCalendarDate(endOfMonth(monthStart)) };
}

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getPresetRange(
  preset: RangePreset,
  today: string,
  weekStartDay: number,
): DateRange {
  const year = Number(today.slice(0, 4));
  switch (preset) {
    case "thisWeek":
      return getWeekRange(today, weekStartDay);
    case "lastWeek":
      return getWeekRange(addCalendarDays(today, -7), weekStartDay);
    case "thisMonth":
      return getMonthRange(today);
    case "lastMonth":
      return getMonthRange(today, -1);
    case "last3Months": {
      const threeMonthsAgo = toCalendarDate(addMonths(parseCalendarDate(today), -3));
      return { startDate: addCalendarDays(threeMonthsAgo, 1), endDate: today };
    }
    case "thisYear":
      return getYearRange(year);
    case "lastYear":
      return getYearRange(year - 1);
    case "allTime":
      return ALL_TIME;
  }
}

/** Returns the dates that two overlapping ranges share. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}
