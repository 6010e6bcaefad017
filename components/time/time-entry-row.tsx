import { memo, type ReactNode } from "react";

import type { TimeEntry } from "@/api/generated/types.gen";
import { ApprovalStateBadge } from "@/components/approvals/approval-state-badge";
import { Badge, ColorBar, Row, RowMenu } from "@/components/ui";
import { formatDuration } from "@/libs/duration-format";
import { describeWork, getWorkTitle, type Work } from "@/libs/time-entries";
import type { Accent } from "@/theme";

import { useEntryActions } from "./use-entry-actions";
import { getWorkAccent } from "./work-accent";

type TimeEntryRowProps = {
  entry: TimeEntry;
  subtitle?: string;
  /** Replaces the project's own color, to match a legend. */
  getProjectAccent?: (projectId: string) => Accent;
  showsState?: boolean;
  isRejected?: boolean;
  /** Adds the row's menu. */
  onStartTimer?: (work: Work) => void;
};

/** Without a task, the note is already the title. */
function describeEntry(entry: TimeEntry): string {
  return entry.taskTitle && entry.note
    ? `${describeWork(entry)}\n${entry.note}`
    : describeWork(entry);
}

// Memoized, so that a saved entry renders one row and not every mounted one.
export const TimeEntryRow = memo(function TimeEntryRow({
  entry,
  subtitle = describeEntry(entry),
  getProjectAccent,
  showsState = false,
  isRejected = false,
  onStartTimer,
}: TimeEntryRowProps): ReactNode {
  const title = getWorkTitle(entry);
  const { openEntry, menuActions } = useEntryActions(entry, {
    onStartTimer: (work) => onStartTimer?.(work),
  });
  const stateBadge = (showsState || entry.imported) && (
    <ApprovalStateBadge state={entry.state} imported={entry.imported} />
  );

  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<ColorBar accent={getWorkAccent(entry, getProjectAccent)} />}
      figure={formatDuration(entry.minutes)}
      badge={isRejected ? <Badge tone="danger" label="Needs attention" /> : stateBadge}
      trailing={
        onStartTimer &&
        menuActions.some(Boolean) && (
          <RowMenu label={`Actions for ${title}`} actions={menuActions} />
        )
      }
      onPress={openEntry}
    />
  );
});
