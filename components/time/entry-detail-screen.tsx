import { router } from "expo-router";
import type { ReactNode } from "react";

import type { TimeEntry, TimeEntryDetail } from "@/api/generated/types.gen";
import { ApprovalStateBadge } from "@/components/approvals/approval-state-badge";
import { AttributeRows } from "@/components/attributes/attribute-rows";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import {
  Badge,
  Banner,
  Card,
  DetailRow,
  goBack,
  QueryBoundary,
  RowGroup,
  RowMenu,
  Screen,
  Stack,
  Text,
} from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useTimeEntryQuery } from "@/hooks/use-time-entries";
import { formatLongDate } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { isEditable } from "@/libs/entry-rules";
import { formatMoney } from "@/libs/number-format";
import { getWorkTitle } from "@/libs/time-entries";
import { spacing } from "@/theme";

import { useEntryActions } from "./use-entry-actions";

type EntryProps = { entry: TimeEntry & Partial<TimeEntryDetail> };

function describeKind({ kind, billable }: TimeEntry): string {
  if (kind === "personal") return "Personal";
  return billable ? "Billable" : "Non-billable";
}

function EntryMenu({ entry }: EntryProps): ReactNode {
  const { start } = useTimerControls();
  const { menuActions } = useEntryActions(entry, {
    onStartTimer: start,
    onDeleted: goBack,
  });
  return <RowMenu prominent label="Entry actions" actions={menuActions} />;
}

function EntryDetails({ entry }: EntryProps): ReactNode {
  const can = useCan();
  const { organization, isAdministrator } = useCurrentUser();
  const { hourlyRate, billableAmount, taskId, timesheetId } = entry;
  const openTeamWeek = (): void =>
    router.push({ pathname: "/team-week", params: { weekStart: entry.date } });

  return (
    <>
      {isAdministrator && entry.userActive === false && isEditable(entry) && (
        <Banner
          message={`${entry.userName} is deactivated. You can submit or discard their week.`}
          action={{ label: "Open week", onPress: openTeamWeek }}
        />
      )}
      <Card large>
        <Stack direction="row" align="center" justify="space-between" wrap>
          <Text variant="figure" tabular>
            {formatDuration(entry.minutes)}
          </Text>
          <Stack direction="row" gap={spacing.xs}>
            {entry.invoicedAt ? <Badge label="Invoiced" /> : null}
            <ApprovalStateBadge state={entry.state} imported={entry.imported} />
          </Stack>
        </Stack>
        {entry.note ? <Text color="secondaryText">{entry.note}</Text> : null}
      </Card>
      <RowGroup>
        <DetailRow label="Person" value={entry.userName} />
        <DetailRow
          label="Project"
          value={entry.projectName}
          onPress={
            can("project", "view") ? () => router.push(`/projects/${entry.projectId}`) : undefined
          }
        />
        {entry.taskTitle ? (
          <DetailRow
            label="Task"
            value={entry.taskTitle}
            onPress={can("task", "view") ? () => router.push(`/tasks/${taskId}`) : undefined}
          />
        ) : null}
        <DetailRow label="Kind" value={describeKind(entry)} />
        {hourlyRate && billableAmount ? (
          <DetailRow
            label="Hourly rate"
            value={formatMoney(hourlyRate, organization.baseCurrency)}
          />
        ) : null}
        {billableAmount ? (
          <DetailRow
            label="Amount"
            value={formatMoney(billableAmount, organization.baseCurrency)}
          />
        ) : null}
        {timesheetId && entry.state !== "draft" ? (
          <DetailRow
            label="Timesheet"
            value="View"
            onPress={() => router.push(`/timesheets/${timesheetId}`)}
          />
        ) : null}
      </RowGroup>
      <AttributeRows entity="time" values={entry.attributes} />
    </>
  );
}

export function EntryDetailScreen({ id }: { id: string }): ReactNode {
  const query = useTimeEntryQuery(id);
  const entry = query.data;
  return (
    <Screen
      title={entry ? getWorkTitle({ ...entry, note: "" }) : "Time entry"}
      subtitle={entry && formatLongDate(entry.date)}
      backLabel="Back"
      actions={entry && <EntryMenu entry={entry} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>{(loaded) => <EntryDetails entry={loaded} />}</QueryBoundary>
    </Screen>
  );
}
