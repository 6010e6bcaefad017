import { addDays, startOfDay } from "date-fns";

import { toCalendarDate } from "./calendar";
import { MAX_MINUTES_PER_DAY, sumDayMinutes, sumMinutes, type DayMinutes } from "./time-entries";

export const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_UNCONFIRMED_MINUTES = 12 * 60;

/** Divides the `totalMinutes` that follow `startedAt` at each midnight on the phone's clock. */
export function splitAtMidnight(startedAt: number, totalMinutes: number): DayMinutes[] {
  const days: DayMinutes[] = [];
  let assignedMinutes = 0;
  for (let day = startOfDay(startedAt); assignedMinutes < totalMinutes;) {
    const nextDay = startOfDay(addDays(day, 1));
    // Rounding the running total, not each part, keeps the sum of the parts exact.
    const minutesUntilMidnight = Math.round(
      (nextDay.getTime() - startedAt) / MILLISECONDS_PER_MINUTE,
    );
    const minutes = Math.min(minutesUntilMidnight, totalMinutes) - assignedMinutes;
    if (minutes > 0) days.push({ date: toCalendarDate(day), minutes });
    assignedMinutes += minutes;
    day = nextDay;
  }
  return days;
}

/** Returns the entries that a stopped timer makes, which total at least 1 minute. */
export function splitStoppedTimer(startedAt: number, stoppedAt: number): DayMinutes[] {
  const totalMinutes = Math.round((stoppedAt - startedAt) / MILLISECONDS_PER_MINUTE);
  return splitAtMidnight(startedAt, Math.max(totalMinutes, 1));
}

export function isLongTimer(days: readonly DayMinutes[]): boolean {
  return sumMinutes(days) > MAX_UNCONFIRMED_MINUTES;
}

export function exceedsDailyLimit(
  days: readonly DayMinutes[],
  loggedEntries: readonly DayMinutes[],
): boolean {
  return days.some(
    ({ date, minutes }) => sumDayMinutes(loggedEntries, date) + minutes > MAX_MINUTES_PER_DAY,
  );
}
