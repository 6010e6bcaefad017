import { useSegments } from "expo-router";
import { useState, type ReactNode } from "react";

import type { ApprovalItem, ApprovalKind, ApprovalSummary } from "@/api/generated/types.gen";
import {
  Banner,
  Button,
  CardSkeleton,
  ChoiceChips,
  EmptyState,
  ListScreen,
  Stack,
  TextButton,
  type Choice,
} from "@/components/ui";
import {
  useApprovalsQuery,
  useApprovalSummaryQuery,
  useApprovalWarningsQuery,
} from "@/hooks/use-approvals";
import { useCan } from "@/hooks/use-current-user";
import { useIsOnline } from "@/hooks/use-is-online";
import { isFlagged } from "@/libs/approval-flags";
import { formatCount, formatInteger } from "@/libs/number-format";
import { spacing } from "@/theme";

import { ApprovalCard } from "./approval-card";
import { NoApproverBanner } from "./no-approver-banner";
import { useBatchApproval } from "./use-batch-approval";

/** Includes the version, so that an item that changes is no longer selected. */
function getSelectionKey(item: ApprovalItem): string {
  return `${item.id}:${item.version}`;
}

function buildKindChoices(summary: ApprovalSummary | undefined): Choice<ApprovalKind | null>[] {
  const addCount = (label: string, count = 0): string =>
    count > 0 ? `${label} ${formatInteger(count)}` : label;
  return [
    {
      value: null,
      label: addCount("All", summary && summary.expenseCount + summary.timesheetCount),
    },
    { value: "expense", label: addCount("Expenses", summary?.expenseCount) },
    { value: "timesheet", label: addCount("Timesheets", summary?.timesheetCount) },
  ];
}

export function ApprovalQueue(): ReactNode {
  const can = useCan();
  const isOnline = useIsOnline();
  const segments: string[] = useSegments();
  const [kind, setKind] = useState<ApprovalKind | null>(null);
  // Null outside selection mode.
  const [selectedKeys, setSelectedKeys] = useState<string[] | null>(null);
  const approvalsQuery = useApprovalsQuery(kind);
  const summaryQuery = useApprovalSummaryQuery();
  const warningsQuery = useApprovalWarningsQuery();
  const batch = useBatchApproval();

  const items = approvalsQuery.data ?? [];
  const { budgets, undecidableCount = 0 } = warningsQuery.data ?? {};
  const isSelecting = selectedKeys !== null && items.length > 0;
  const isSelected = (item: ApprovalItem): boolean =>
    selectedKeys?.includes(getSelectionKey(item)) ?? false;
  const selectedItems = items.filter(isSelected);
  const isAllSelected = selectedItems.length === items.length;

  const selectItems = (newItems: ApprovalItem[]): void =>
    setSelectedKeys(newItems.map(getSelectionKey));
  const toggleItem = (item: ApprovalItem): void =>
    selectItems(
      isSelected(item)
        ? selectedItems.filter(({ id }) => id !== item.id)
        : [...selectedItems, item],
    );
  const approveSelected = async (): Promise<void> => {
    if (await batch.approveItems(selectedItems)) setSelectedKeys(null);
  };

  const selectionActions = (
    <Stack direction="row" gap={spacing.lg}>
      <TextButton
        label={isAllSelected ? "Clear" : "Select all"}
        onPress={() => selectItems(isAllSelected ? [] : items)}
      />
      <TextButton label="Cancel" onPress={() => setSelectedKeys(null)} />
    </Stack>
  );
  const selectButton = items.length > 1 && (
    <TextButton strong label="Select" onPress={() => selectItems([])} />
  );
  const selectionFooter = (
    <Button
      label={
        selectedItems.length > 0
          ? `Approve ${formatCount(selectedItems.length, "item")}`
          : "Select items to approve"
      }
      disabled={selectedItems.length === 0}
      loading={batch.isPending}
      onPress={approveSelected}
    />
  );
  const unflaggedCount = budgets ? items.filter((item) => !isFlagged(item, budgets)).length : 0;
  const unflaggedFooter = budgets && items.length > 1 && unflaggedCount > 0 && (
    <Button
      compact
      variant="tinted"
      icon="check-circle"
      label={unflaggedCount === items.length ? "Approve all" : "Approve all unflagged"}
      loading={batch.isPending}
      onPress={() => batch.approveUnflagged(kind, budgets)}
    />
  );

  return (
    <ListScreen
      backLabel={segments.includes("(home)") ? "Home" : "Back"}
      title="Approvals"
      actions={isSelecting ? selectionActions : selectButton}
      footer={isSelecting ? selectionFooter : unflaggedFooter}
      cards
      query={approvalsQuery}
      items={items}
      getKey={(item) => item.id}
      renderItem={(item) => (
        <ApprovalCard
          item={item}
          budgets={budgets ?? []}
          selection={
            isSelecting
              ? { isSelected: isSelected(item), onToggle: () => toggleItem(item) }
              : undefined
          }
        />
      )}
      skeleton={[0, 1, 2].map((index) => (
        <CardSkeleton key={index} height={170} />
      ))}
      empty={
        <EmptyState
          tone="success"
          icon="check-circle"
          title="All caught up"
          message={`${kind ? `No ${kind}s are` : "Nothing is"} waiting for you. New submissions appear here.`}
        />
      }
      onRefresh={() =>
        Promise.all([approvalsQuery.refetch(), summaryQuery.refetch(), warningsQuery.refetch()])
      }
    >
      {can("expense", "approve") && can("time", "approve") && (
        <ChoiceChips
          options={buildKindChoices(summaryQuery.data)}
          value={kind}
          onChange={setKind}
        />
      )}
      {!isOnline && items.length > 0 && (
        <Banner icon="cloud-off" message="You're offline. Connect to approve or deny." />
      )}
      {undecidableCount > 0 && <NoApproverBanner subject="what you submitted" />}
    </ListScreen>
  );
}
