import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { TimesheetDetail } from "@/api/generated/types.gen";
import { ApprovalHistory } from "@/components/approvals/approval-history";
import { DecisionActions } from "@/components/approvals/decision-actions";
import { NoApproverBanner } from "@/components/approvals/no-approver-banner";
import { ReasonBanner } from "@/components/approvals/reason-banner";
import { ReopenSheet } from "@/components/approvals/reopen-sheet";
import { TimeEntryRow } from "@/components/time/time-entry-row";
import { Button, CardSkeleton, goBack, isAccessLost, ListScreen, RowMenu } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useTimesheetQuery } from "@/hooks/use-timesheets";
import { getWeekEnd } from "@/libs/calendar";
import { formatDateRange, formatLongDate } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { isEditable, isLocked } from "@/libs/entry-rules";
import { sumDayMinutes } from "@/libs/time-entries";
import { assignDistinctAccents } from "@/theme";

import { getTimesheetTitle } from "./timesheet-title";
import { TimesheetSummary } from "./timesheet-summary";
import { useTimesheetActions } from "./use-timesheet-actions";

function describeTimesheet(timesheet: TimesheetDetail): string {
  const dates = formatDateRange(timesheet.weekStart, getWeekEnd(timesheet.weekStart));
  return `${getTimesheetTitle(timesheet)} · ${dates}`;
}

export function TimesheetScreen({ id }: { id: string }): ReactNode {
  const query = useTimesheetQuery(id);
  const { user, organization, isAdministrator } = useCurrentUser();
  const can = useCan();
  const { withdraw, isPending } = useTimesheetActions();
  const [isReopening, setIsReopening] = useState(false);
  const timesheet = isAccessLost(query) ? undefined : query.data;
  const entries = [...(timesheet?.entries ?? [])].reverse();
  const projectIds = timesheet?.projects.map(({ projectId }) => projectId) ?? [];
  const getProjectAccent = assignDistinctAccents(projectIds);
  const isUnlocked = !entries.some(({ date }) => isLocked(date, organization.lockDate));
  const canReopen = isAdministrator && timesheet?.state === "approved" && isUnlocked;

  function renderFooter(loaded: TimesheetDetail): ReactNode {
    const { version, userId, userName, totalMinutes, weekStart } = loaded;
    if (loaded.canDecide) {
      const subject = `${userName}, ${formatDuration(totalMinutes)}`;
      const item = { kind: "timesheet", id, version } as const;
      return <DecisionActions item={item} subject={subject} onDecided={goBack} />;
    }
    if (userId !== user.id || !isUnlocked || loaded.state === "approved") return null;
    if (isEditable(loaded)) {
      const openWeek = (): void => router.navigate({ pathname: "/time", params: { weekStart } });
      return can("time", "view") && <Button label="Edit week" onPress={openWeek} />;
    }
    if (!can("time", "add") && !can("time", "update")) return null;
    return (
      <Button variant="tinted" label="Withdraw" loading={isPending} onPress={() => withdraw(id)} />
    );
  }

  return (
    <ListScreen
      title={timesheet?.userName ?? "Timesheet"}
      subtitle={timesheet && describeTimesheet(timesheet)}
      backLabel="Back"
      actions={
        <RowMenu
          prominent
          label="Timesheet actions"
          actions={[canReopen && { label: "Reopen", onPress: () => setIsReopening(true) }]}
        />
      }
      footer={timesheet && renderFooter(timesheet)}
      query={query}
      items={entries}
      getKey={(entry) => entry.id}
      getSection={({ date }) => ({
        title: formatLongDate(date),
        detail: formatDuration(sumDayMinutes(entries, date)),
      })}
      renderItem={(entry) => <TimeEntryRow entry={entry} getProjectAccent={getProjectAccent} />}
      skeleton={<CardSkeleton height={300} />}
      empty={null}
      listFooter={timesheet && <ApprovalHistory history={timesheet.history} />}
    >
      {timesheet && <ReasonBanner item={timesheet} />}
      {timesheet?.lacksApprover && <NoApproverBanner subject="this timesheet" />}
      {timesheet && <TimesheetSummary timesheet={timesheet} getProjectAccent={getProjectAccent} />}
      {isReopening && (
        <ReopenSheet
          kind="timesheet"
          id={id}
          // A reopened timesheet is its owner's draft, which nobody else can see.
          onReopened={timesheet?.userId === user.id ? undefined : goBack}
          onClose={() => setIsReopening(false)}
        />
      )}
    </ListScreen>
  );
}
