import type { ReactNode } from "react";

import type { ApprovalSummary, Home, UnsubmittedWeek } from "@/api/generated/types.gen";
import { RowGroup } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useUnsubmittedExpenses } from "@/hooks/use-expenses";
import { useHomeQuery } from "@/hooks/use-home";
import { getWeekEnd } from "@/libs/calendar";
import { formatDateRange } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { formatCount, formatInteger, formatMoney } from "@/libs/number-format";

import { ShortcutRow } from "./shortcut-row";

function describeApprovals(approvals: ApprovalSummary, currency: string): string {
  const parts = [
    approvals.timesheetCount > 0 && formatCount(approvals.timesheetCount, "timesheet"),
    approvals.expenseCount > 0 && `${formatMoney(approvals.expenseAmount, currency)} in expenses`,
  ];
  return parts.filter(Boolean).join(" · ");
}

function WeekRow({ week }: { week: UnsubmittedWeek }): ReactNode {
  const { weekStart, isDenied, reason, minutes } = week;
  const dates = formatDateRange(weekStart, getWeekEnd(weekStart));
  return (
    <ShortcutRow
      icon={isDenied ? "x-circle" : "clock"}
      accent={isDenied ? "pink" : "violet"}
      title={isDenied ? "Timesheet denied" : "Week not submitted"}
      subtitle={reason ? `${dates}\n“${reason}”` : `${dates} · ${formatDuration(minutes)}`}
      href={{ pathname: "/time", params: { weekStart } }}
    />
  );
}

/** What waits for the user: approvals, and their own denied and unsubmitted items. */
export function PendingItems({ home }: { home: Home }): ReactNode {
  const { user, organization } = useCurrentUser();
  const { draftCount, draftAmount, deniedCount } = useUnsubmittedExpenses(
    home.expenses,
    useHomeQuery().dataUpdatedAt,
  );
  // A week opens in the Time tab, which is hidden without this permission.
  const unsubmittedWeeks = useCan()("time", "view") ? home.unsubmittedWeeks : [];
  const approvalCount = home.approvals.expenseCount + home.approvals.timesheetCount;

  return (
    <RowGroup>
      {approvalCount > 0 && (
        <ShortcutRow
          icon="inbox"
          accent="orange"
          title={`${formatInteger(approvalCount)} waiting for your approval`}
          subtitle={describeApprovals(home.approvals, organization.baseCurrency)}
          href="/approvals"
        />
      )}
      {unsubmittedWeeks.map((week) => (
        <WeekRow key={week.weekStart} week={week} />
      ))}
      {deniedCount > 0 && (
        <ShortcutRow
          icon="x-circle"
          accent="pink"
          title={formatCount(deniedCount, "denied expense")}
          subtitle="Correct and submit again"
          href={{
            pathname: "/expense-list",
            params: { userId: user.id, state: "denied", title: "Denied" },
          }}
        />
      )}
      {draftCount > 0 && (
        <ShortcutRow
          icon="file-text"
          accent="blue"
          title={formatCount(draftCount, "draft expense")}
          subtitle={`${formatMoney(draftAmount, organization.baseCurrency)} not yet submitted`}
          href={{
            pathname: "/expense-list",
            params: { userId: user.id, state: "draft", title: "Drafts" },
          }}
        />
      )}
    </RowGroup>
  );
}
