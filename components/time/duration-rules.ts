import { timeEntryUpdateSchema } from "@/api/generated/zod.gen";
import { formatDuration } from "@/libs/duration-format";
import { parseDuration } from "@/libs/duration-parse";
import { MAX_MINUTES_PER_DAY } from "@/libs/time-entries";

/** Returns why `text` cannot be added to a day that has `loggedMinutes`, or null if it can. */
export function findDurationError(text: string, loggedMinutes: number): string | null {
  const minutes = parseDuration(text);
  if (minutes === null) return "Enter a duration like 90, 1:30 or 1.5h.";
  if (!timeEntryUpdateSchema.shape.minutes.safeParse(minutes).success) {
    return "Enter between 1 minute and 24 hours.";
  }
  const remainingMinutes = MAX_MINUTES_PER_DAY - loggedMinutes;
  if (minutes <= remainingMinutes) return null;
  return remainingMinutes > 0
    ? `This day already has ${formatDuration(loggedMinutes)}. You can add up to ${formatDuration(remainingMinutes)}.`
    : "This day already has 24 hours.";
}
