// A document is read for years, so its dates depend on its period and not on the current year.
import type { Report } from "@/api/generated/types.gen";
import { formatFullDate, formatWeekday } from "@/libs/date-format";
import { getUtcDateFormat } from "@/libs/intl-formats";
import { getDeviceLocale } from "@/libs/locale";

/** "Jan 14" */
export function formatMonthAndDay(date: string): string {
  const format = getUtcDateFormat(getDeviceLocale().languageTag, {
    month: "short",
    day: "numeric",
  });
  return format.format(new Date(`${date}T00:00:00Z`));
}

/** Includes the year only when the report covers more than one. */
export function formatEntryDate({ startDate, endDate }: Report, date: string): string {
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return isOneYear ? formatMonthAndDay(date) : formatFullDate(date);
}

export function formatDayHeading(date: string): string {
  return `${formatWeekday(date)}, ${formatFullDate(date)}`;
}

export function formatReportPeriod({ startDate, endDate }: Report): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map(formatFullDate).join(" – ");
}
