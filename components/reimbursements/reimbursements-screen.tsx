import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Reimbursement } from "@/api/generated/types.gen";
import {
  CardSkeleton,
  EmptyState,
  IconTile,
  ListScreen,
  QueryBoundary,
  Row,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useOwedSummaryQuery, useReimbursementsQuery } from "@/hooks/use-reimbursements";
import { formatDate } from "@/libs/date-format";
import { formatMoney } from "@/libs/number-format";

import { OwedSection } from "./owed-section";
import { formatExpenseCount } from "./people-text";

function ReimbursementRow({ reimbursement }: { reimbursement: Reimbursement }): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  return (
    <Row
      title={reimbursement.reference}
      subtitle={`${formatDate(reimbursement.paidOn)} · ${formatExpenseCount(reimbursement.people)}`}
      leading={<IconTile icon="check" accent="teal" />}
      figure={formatMoney(reimbursement.amount, baseCurrency)}
      onPress={() => router.push(`/reimbursements/${reimbursement.id}`)}
    />
  );
}

export function ReimbursementsScreen(): ReactNode {
  const owedQuery = useOwedSummaryQuery();
  const paidQuery = useReimbursementsQuery();
  return (
    <ListScreen
      title="Reimbursements"
      backLabel="Back"
      query={paidQuery}
      items={paidQuery.data ?? []}
      getKey={(reimbursement) => reimbursement.id}
      getSection={() => ({ title: "Paid" })}
      renderItem={(reimbursement) => <ReimbursementRow reimbursement={reimbursement} />}
      onRefresh={() => Promise.all([owedQuery.refetch(), paidQuery.refetch()])}
      empty={
        <EmptyState
          tone="neutral"
          icon="dollar-sign"
          title="Nothing paid yet"
          message="Mileage and expenses paid out of pocket are owed once approved. Payments are listed here."
        />
      }
    >
      {/* While the list has no data, its skeleton or error stands for the whole screen. */}
      {paidQuery.data && (
        <QueryBoundary query={owedQuery} skeleton={<CardSkeleton height={120} />}>
          {(owed) => <OwedSection owed={owed} />}
        </QueryBoundary>
      )}
    </ListScreen>
  );
}
