import type { TimeEntry, Timesheet } from "@/api/generated/types.gen";
import { isEditable, isLocked } from "@/libs/entry-rules";

export type WeekAction =
  | { type: "submit"; label: string; drafts: TimeEntry[]; lockedCount: number }
  | { type: "withdraw"; timesheet: Timesheet };

function getSubmitLabel(timesheets: Timesheet[]): string {
  if (timesheets.some(({ state }) => state === "denied")) return "Resubmit week";
  return timesheets.every(isEditable) ? "Submit week" : "Submit follow-up";
}

/** Returns the one step that moves the week on, or null when there is none. */
export function findWeekAction(
  entries: TimeEntry[],
  timesheets: Timesheet[],
  lockDate: string | null,
): WeekAction | null {
  const editableEntries = entries.filter(isEditable);
  const drafts = editableEntries.filter(({ date }) => !isLocked(date, lockDate));
  if (drafts.length > 0) {
    const lockedCount = editableEntries.length - drafts.length;
    return { type: "submit", label: getSubmitLabel(timesheets), drafts, lockedCount };
  }
  const timesheet = timesheets.filter(({ state }) => state === "submitted").at(-1);
  const hasLockedEntry = entries.some(
    ({ timesheetId, date }) => timesheetId === timesheet?.id && isLocked(date, lockDate),
  );
  return timesheet && !hasLockedEntry ? { type: "withdraw", timesheet } : null;
}
