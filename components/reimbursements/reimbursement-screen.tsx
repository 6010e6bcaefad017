import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Reimbursement } from "@/api/generated/types.gen";
import { Button, DetailRow, QueryBoundary, RowGroup, Screen, useOutcome } from "@/components/ui";
import { useExportCsv } from "@/hooks/use-csv-export";
import { useReimbursementQuery } from "@/hooks/use-reimbursements";
import { formatFullDate } from "@/libs/date-format";
import { formatCount } from "@/libs/number-format";

import { AmountHeadline } from "./amount-headline";
import { describePeople } from "./people-text";
import { PersonAmountRow } from "./person-amount-row";

function ExportButton({ reimbursement }: { reimbursement: Reimbursement }): ReactNode {
  const { id: reimbursementId, paidOn } = reimbursement;
  const { showSuccess, showError } = useOutcome();
  const exportMutation = useExportCsv();

  const exportExpenses = (): void =>
    exportMutation.mutate(
      { filter: { entity: "expense", reimbursementId }, baseName: `reimbursement-${paidOn}` },
      {
        onSuccess: (count) => showSuccess(`Exported ${formatCount(count, "expense")}`),
        onError: showError,
      },
    );

  return (
    <Button
      icon="share"
      label="Export CSV"
      loading={exportMutation.isPending}
      onPress={exportExpenses}
    />
  );
}

function ReimbursementDetails({ reimbursement }: { reimbursement: Reimbursement }): ReactNode {
  const { id: reimbursementId, amount, people, paidOn, reference, recordedByName } = reimbursement;
  return (
    <>
      <AmountHeadline label="Paid" amount={amount} detail={describePeople(people)} />
      <RowGroup>
        <DetailRow label="Reference" value={reference} />
        <DetailRow label="Paid on" value={formatFullDate(paidOn)} />
        <DetailRow label="Recorded by" value={recordedByName} />
      </RowGroup>
      <RowGroup title="Paid to">
        {people.map((person) => (
          <PersonAmountRow
            key={person.userId}
            person={person}
            onPress={() =>
              router.push({
                pathname: "/expense-list",
                params: {
                  reimbursementId,
                  userId: person.userId,
                  title: `Paid to ${person.userName}`,
                },
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ReimbursementScreen({ id }: { id: string }): ReactNode {
  const query = useReimbursementQuery(id);
  return (
    <Screen
      title="Payment"
      backLabel="Back"
      onRefresh={query.refetch}
      footer={query.data && <ExportButton reimbursement={query.data} />}
    >
      <QueryBoundary query={query}>
        {(reimbursement) => <ReimbursementDetails reimbursement={reimbursement} />}
      </QueryBoundary>
    </Screen>
  );
}
