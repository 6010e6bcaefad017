import type { ReactNode } from "react";

import type { TimeEntry, Timesheet } from "@/api/generated/types.gen";
import { useTimesheetActions } from "@/components/timesheets/use-timesheet-actions";
import { Button } from "@/components/ui";
import { useRunningTimer } from "@/hooks/use-timer";
import { getWeekEnd } from "@/libs/calendar";
import { formatDateRange } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { isEditable, isLocked } from "@/libs/entry-rules";
import { formatCount } from "@/libs/number-format";
import { sumMinutes } from "@/libs/time-entries";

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

type WeekActionButtonProps = { weekStart: string; action: WeekAction };

export function WeekActionButton({ weekStart, action }: WeekActionButtonProps): ReactNode {
  const { submit, withdraw, isPending } = useTimesheetActions();
  const timer = useRunningTimer();

  if (action.type === "withdraw") {
    const onPress = (): void => void withdraw(action.timesheet.id);
    return <Button variant="tinted" label="Withdraw" loading={isPending} onPress={onPress} />;
  }

  const { label, drafts, lockedCount } = action;
  const sentences = [
    `${formatDuration(sumMinutes(drafts))} goes to your approver and becomes read-only.`,
    lockedCount > 0 && `${formatCount(lockedCount, "locked draft")} will be skipped.`,
    timer && "The running timer isn't included.",
  ];
  const confirmation = {
    title: `Submit ${formatDateRange(weekStart, getWeekEnd(weekStart))}?`,
    message: sentences.filter(Boolean).join(" "),
  };
  return (
    <Button label={label} loading={isPending} onPress={() => submit({ weekStart }, confirmation)} />
  );
}
