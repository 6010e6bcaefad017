import type { ReactNode } from "react";

import type { TaskSummary } from "@/api/generated/types.gen";
import { Text } from "@/components/ui";
import { formatDueDate } from "@/libs/due-date";

type TaskSubtitleProps = { task: TaskSummary; today: string; before?: string; after?: string };

/** "Harbor Office · Due yesterday", with an overdue date in the danger color. */
export function TaskSubtitle({ task, today, before, after }: TaskSubtitleProps): ReactNode {
  const dueDate = task.closed ? null : task.dueDate;
  if (!dueDate) return [before, after].filter(Boolean).join(" · ");
  return (
    <>
      {before ? `${before} · ` : null}
      <Text variant="caption" color={dueDate < today ? "danger" : "secondaryText"}>
        {/* No-break spaces move the whole phrase to the next line. */}
        {formatDueDate(dueDate, today).replaceAll(" ", "\u00A0")}
      </Text>
      {after ? ` · ${after}` : null}
    </>
  );
}
