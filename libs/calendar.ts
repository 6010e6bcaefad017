// A calendar date is a "YYYY-MM-DD" string. It has no time zone, and sorts as text.
import { addDays, differenceInCalendarDays, lightFormat, parseISO } from "date-fns";

const DAYS_PER_WEEK = 7;

/** Returns the date that `instant` has on the phone's clock. */
export function toCalendarDate(instant: Date): string {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the start of `date` on the phone's clock. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** `weekStartDay` is 0 for Sunday to 6 for Saturday. */
export function getWeekStart(date: string, weekStartDay: number): string {
  const dayIndex =
    (parseCalendarDate(date).getDay() - weekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addCalendarDays(date, -dayIndex);
}

export function getWeekEnd(weekStart: string): string {
  return addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

export function getWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(weekStart, index));
}
