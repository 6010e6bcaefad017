import { router } from "expo-router";
import type { ReactNode } from "react";

import type { TimeEntry, Timesheet, Week } from "@/api/generated/types.gen";
import { ApprovalStateBadge } from "@/components/approvals/approval-state-badge";
import { NoApproverBanner } from "@/components/approvals/no-approver-banner";
import { ReasonBanner } from "@/components/approvals/reason-banner";
import { getTimesheetTitle } from "@/components/timesheets/timesheet-title";
import { Banner, Row, RowGroup } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatDate } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { isLocked } from "@/libs/entry-rules";
import { sumMinutes } from "@/libs/time-entries";

type WeekStatusProps = { week: Week; entries: TimeEntry[] };

/** The week's timesheets with their states, and why it was sent back or cannot change. */
export function WeekStatus({ week, entries }: WeekStatusProps): ReactNode {
  const { weekStart, timesheets, lacksApprover } = week;
  const { lockDate } = useCurrentUser().organization;
  const getMinutes = ({ id }: Timesheet): number =>
    sumMinutes(entries.filter((entry) => entry.timesheetId === id));

  return (
    <>
      {timesheets.map((timesheet) => (
        <ReasonBanner key={timesheet.id} item={timesheet} />
      ))}
      {lacksApprover && <NoApproverBanner subject="this week" />}
      {lockDate && isLocked(weekStart, lockDate) ? (
        <Banner icon="lock" message={`Time through ${formatDate(lockDate)} is locked.`} />
      ) : null}
      <RowGroup>
        {timesheets
          .filter((timesheet) => timesheet.state !== "draft" || timesheet.reason)
          .map((timesheet) => (
            <Row
              key={timesheet.id}
              chevron
              title={getTimesheetTitle(timesheet)}
              subtitle={formatDuration(getMinutes(timesheet))}
              badge={<ApprovalStateBadge state={timesheet.state} />}
              onPress={() => router.push(`/timesheets/${timesheet.id}`)}
            />
          ))}
      </RowGroup>
    </>
  );
}
