import { countDaysBetween } from "@/libs/calendar";
import { formatLongDate, formatWeekday } from "@/libs/date-format";

/** "Today", "Wednesday" within the last six days, or else "Wednesday, Jan 6". */
export function formatDayTitle(date: string, today: string): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return "Today";
  return ageInDays > 0 && ageInDays < 7 ? formatWeekday(date) : formatLongDate(date);
}
