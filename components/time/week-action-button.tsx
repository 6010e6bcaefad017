import type { ReactNode } from "react";

import { useTimesheetActions } from "@/components/timesheets/use-timesheet-actions";
import { Button } from "@/components/ui";
import { useRunningTimer } from "@/hooks/use-timer";
import { getWeekEnd } from "@/libs/calendar";
import { formatDateRange } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { formatCount } from "@/libs/number-format";
import { sumMinutes } from "@/libs/time-entries";

import type { WeekAction } from "./week-action";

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
