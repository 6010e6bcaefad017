import { differenceInMinutes } from "date-fns";

import { countDaysBetween, getToday, getWeekDates, toCalendarDate } from "./calendar";
import { getUtcDateFormat } from "./intl-formats";
import { getDeviceLocale } from "./locale";

const ANY_SUNDAY = "2023-01-01";
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

function formatCalendarDate(date: string, options: Intl.DateTimeFormatOptions): string {
  const format = getUtcDateFormat(getDeviceLocale().languageTag, options);
  return format.format(new Date(`${date}T00:00:00Z`));
}

function getYearOption(date: string): Intl.DateTimeFormatOptions {
  return date.slice(0, 4) === getToday().slice(0, 4) ? {} : { year: "numeric" };
}

/** "Jan 14", with the year when it is not the current one. */
export function formatDate(date: string): string {
  return formatCalendarDate(date, { month: "short", day: "numeric", ...getYearOption(date) });
}

/** "Jan 14" */
export function formatMonthAndDay(date: string): string {
  return formatCalendarDate(date, { month: "short", day: "numeric" });
}

/** "Jan 14, 2027" */
export function formatFullDate(date: string): string {
  return formatCalendarDate(date, { month: "short", day: "numeric", year: "numeric" });
}

/** "Thursday, Jan 14" */
export function formatLongDate(date: string): string {
  const options = { weekday: "long", month: "short", day: "numeric" } as const;
  return formatCalendarDate(date, { ...options, ...getYearOption(date) });
}

/** "Today", "Yesterday", "Tomorrow" or "Jan 12" */
export function formatRelativeDate(date: string): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(getToday(), date)] ?? formatDate(date);
}

export function formatWeekday(date: string, width: "long" | "short" | "narrow" = "long"): string {
  return formatCalendarDate(date, { weekday: width });
}

/** The weekdays as picker options, with the values "0" for Sunday to "6" for Saturday. */
export function getWeekdayOptions(): { value: string; label: string }[] {
  return getWeekDates(ANY_SUNDAY).map((date, dayIndex) => ({
    value: String(dayIndex),
    label: formatWeekday(date),
  }));
}

/** "January", with the year when it is not the current one, or "Jan" without it. */
export function formatMonth(date: string, width: "long" | "short" = "long"): string {
  return formatCalendarDate(date, { month: width, ...(width === "long" && getYearOption(date)) });
}

/** "Jan 11 – 17" or "Jan 28 – Feb 3". Hermes has no `formatRange`. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate);
  if (startDate.slice(0, 4) !== endDate.slice(0, 4)) {
    return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
  }
  const startText = formatCalendarDate(startDate, { month: "short", day: "numeric" });
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (!isSameMonth || getYearOption(endDate).year) return `${startText} – ${formatDate(endDate)}`;

  const isDayFirst = /^\d/.test(startText);
  return isDayFirst
    ? `${formatCalendarDate(startDate, { day: "numeric" })} – ${formatDate(endDate)}`
    : `${startText} – ${formatCalendarDate(endDate, { day: "numeric" })}`;
}

/** "2:05 PM", on the phone's clock. */
export function formatTime(instant: string): string {
  const date = new Date(instant);
  const format = getUtcDateFormat(getDeviceLocale().languageTag, {
    hour: "numeric",
    minute: "2-digit",
  });
  return format.format(Date.UTC(2000, 0, 1, date.getHours(), date.getMinutes()));
}

/** "Jan 14, 2:05 PM" or "Today, 2:05 PM", on the phone's clock. */
export function formatInstant(instant: string): string {
  return `${formatRelativeDate(toCalendarDate(new Date(instant)))}, ${formatTime(instant)}`;
}

/** "just now", "5 min ago", "3 h ago", "2 days ago" or "on Jan 2": the end of a sentence. */
export function formatTimeAgo(instant: string): string {
  const minutes = differenceInMinutes(new Date(), new Date(instant));
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;

  const date = toCalendarDate(new Date(instant));
  const dayCount = countDaysBetween(date, getToday());
  if (dayCount <= 1) return "yesterday";
  return dayCount < 7 ? `${dayCount} days ago` : `on ${formatDate(date)}`;
}
