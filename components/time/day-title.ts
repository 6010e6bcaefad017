import { countDaysBetween } from "@/libs/calendar";
import { formatLongDate, formatWeekday } from "@/libs/date-format";

/** "Today", "Wednesday" within the last six days, or else "Wednesday, Jan 6". */
export function formatDayTitle(date: string, today: string): string {
  const age = countDaysBetween(date, today);
  if (age === 0) return "Today";
  return age > 0 && age < 7 ? formatWeekday(date) : formatLongDate(date);
}
