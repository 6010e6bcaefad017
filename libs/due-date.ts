import { countDaysBetween } from "./calendar";
import { formatDate, formatWeekday } from "./date-format";

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** "Due yesterday", "Due Friday", "Due Jan 18" or "3 days overdue" */
export function formatDueDate(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  const nearbyDayName = NEARBY_DAY_NAMES[dayCount];
  if (nearbyDayName) return `Due ${nearbyDayName}`;
  if (dayCount < 0) return `${-dayCount} days overdue`;
  return `Due ${dayCount < 7 ? formatWeekday(dueDate) : formatDate(dueDate)}`;
}
