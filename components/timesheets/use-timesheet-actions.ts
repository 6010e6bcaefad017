import { createOfflineError } from "@/api/errors";
import type { TimesheetSubmission, WeekSelection } from "@/api/generated/types.gen";
import { useSubmitOutcome } from "@/components/budgets/use-submit-outcome";
import { useConfirm, useOutcome } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSubmitWeek, useWithdrawTimesheet } from "@/hooks/use-timesheets";
import { formatCount } from "@/libs/number-format";

interface TimesheetActions {
  submit(week: WeekSelection, confirmation: { title: string; message: string }): Promise<void>;
  withdraw(timesheetId: string): Promise<void>;
  isPending: boolean;
}

function describeSubmission({ skippedLockedCount }: TimesheetSubmission): string {
  return skippedLockedCount > 0
    ? `Week submitted. Skipped ${formatCount(skippedLockedCount, "locked draft")}.`
    : "Week submitted";
}

export function useTimesheetActions(): TimesheetActions {
  const submission = useSubmitWeek();
  const withdrawal = useWithdrawTimesheet();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showSubmitOutcome = useSubmitOutcome();
  const { showSuccess, showError } = useOutcome();

  return {
    async submit(week, confirmation) {
      if (!isOnline) return showError(createOfflineError());
      if (!(await confirm({ ...confirmation, confirmLabel: "Submit" }))) return;
      await submission
        .mutateAsync(week)
        .then(
          (timesheet) => showSubmitOutcome(describeSubmission(timesheet), timesheet.budgetWarnings),
          showError,
        );
    },
    withdraw: (timesheetId) =>
      withdrawal
        .mutateAsync(timesheetId)
        .then(() => showSuccess("Withdrawn. You can edit it again."), showError),
    isPending: submission.isPending || withdrawal.isPending,
  };
}
