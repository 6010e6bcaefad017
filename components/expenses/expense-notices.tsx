import { router } from "expo-router";
import type { ReactNode } from "react";

import type { ExpenseDetail } from "@/api/generated/types.gen";
import { NoApproverBanner } from "@/components/approvals/no-approver-banner";
import { ReasonBanner } from "@/components/approvals/reason-banner";
import { Banner } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatDate } from "@/libs/date-format";
import { isEditable, isLocked } from "@/libs/entry-rules";
import { getMessageForCode } from "@/libs/error-messages";
import { FLAG_TEXTS } from "@/libs/expenses/text";

type ExpenseNoticesProps = {
  expense: ExpenseDetail;
  /** Why the server refused the last change made on this phone. */
  rejectionCode?: string | null;
  onEdit?: () => void;
};

/** Everything that the owner or an approver should know before acting on the expense. */
export function ExpenseNotices({ expense, rejectionCode, onEdit }: ExpenseNoticesProps): ReactNode {
  const { lockDate } = useCurrentUser().organization;
  return (
    <>
      {rejectionCode ? (
        <Banner
          tone="danger"
          message={getMessageForCode(rejectionCode)}
          action={{ label: "Review", onPress: () => router.push("/needs-attention") }}
        />
      ) : null}
      <ReasonBanner item={expense} />
      {expense.baseAmount === null && (
        <Banner
          tone="warning"
          message={`There's no ${expense.currency} rate for this date, and submitting needs one.`}
          action={onEdit && { label: "Add rate", onPress: onEdit }}
        />
      )}
      {expense.flags.map((flag) => (
        <Banner
          key={flag}
          tone="warning"
          icon="flag"
          message={`${FLAG_TEXTS[flag].label}. ${FLAG_TEXTS[flag].explanation}`}
        />
      ))}
      {expense.lacksApprover && <NoApproverBanner />}
      {isEditable(expense) && !expense.userActive && (
        <Banner
          icon="user-x"
          message={`${expense.userName} is deactivated. An administrator can submit or delete this.`}
        />
      )}
      {lockDate && isEditable(expense) && isLocked(expense.date, lockDate) && (
        <Banner
          icon="lock"
          message={`Entries up to ${formatDate(lockDate)} are locked, so this can't be edited or submitted.`}
        />
      )}
    </>
  );
}
