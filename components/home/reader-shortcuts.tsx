import type { ReactNode } from "react";

import { EmptyState, RowGroup } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";

import { ShortcutRow } from "./shortcut-row";

/** Home for a user who logs nothing, such as an accountant. */
export function ReaderShortcuts(): ReactNode {
  const can = useCan();
  if (!can("report", "view")) {
    return (
      <EmptyState
        tone="neutral"
        icon="eye"
        title="Nothing to log"
        message="Your role doesn't add time or expenses. The tabs below show what you can see."
      />
    );
  }

  return (
    <RowGroup>
      <ShortcutRow
        icon="bar-chart-2"
        accent="violet"
        title="Insights"
        subtitle="Spend and hours at a glance"
        href="/insights"
      />
      <ShortcutRow
        icon="file-text"
        accent="blue"
        title="Reports"
        subtitle="Print, email or share a PDF"
        href="/reports"
      />
      <ShortcutRow
        icon="users"
        accent="teal"
        title="Team week"
        subtitle="Who has submitted their time"
        href="/team-week"
      />
      <ShortcutRow
        icon="dollar-sign"
        accent="orange"
        title="Reimbursements"
        subtitle="What each person is owed"
        href="/reimbursements"
      />
      <ShortcutRow
        icon="download"
        accent="pink"
        title="Export"
        subtitle="Time and expenses as CSV files"
        href="/import-export"
      />
    </RowGroup>
  );
}
