import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { OwedSummary, PersonAmount } from "@/api/generated/types.gen";
import { Button, RowGroup } from "@/components/ui";
import { useCan, useCanViewTeamEntries } from "@/hooks/use-current-user";

import { AmountHeadline } from "./amount-headline";
import { PaymentSheet } from "./payment-sheet";
import { describePeople } from "./people-text";
import { PersonAmountRow } from "./person-amount-row";

function openOwedExpenses({ userId, userName }: PersonAmount): void {
  router.push({
    pathname: "/expense-list",
    params: { userId, owed: "true", title: `Owed to ${userName}` },
  });
}

export function OwedSection({ owed }: { owed: OwedSummary }): ReactNode {
  const can = useCan();
  const canViewTeamEntries = useCanViewTeamEntries();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canPay = can("expense", "approve");
  const isOwing = owed.people.length > 0;
  return (
    <>
      <AmountHeadline
        label={canViewTeamEntries("expense") ? "Owed to the team" : "Owed to you"}
        amount={owed.amount}
        detail={isOwing ? describePeople(owed.people) : "Nothing is waiting to be paid"}
      />
      <RowGroup>
        {owed.people.map((person) => (
          <PersonAmountRow
            key={person.userId}
            person={person}
            onPress={() => openOwedExpenses(person)}
          />
        ))}
      </RowGroup>
      {canPay && isOwing && (
        <Button
          variant="tinted"
          icon="check"
          label="Mark as paid"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <PaymentSheet people={owed.people} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
