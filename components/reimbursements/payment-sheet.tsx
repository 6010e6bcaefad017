import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";

import { useAdapters } from "@/adapters/adapters-context";
import type { PersonAmount, Reimbursement } from "@/api/generated/types.gen";
import {
  DateField,
  FieldMessage,
  FormModal,
  requiredTextSchema,
  TextField,
  useZodForm,
} from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useCreateReimbursement } from "@/hooks/use-reimbursements";
import { getToday } from "@/libs/calendar";
import { sumMoney } from "@/libs/money";
import { formatMoney } from "@/libs/number-format";

import { AmountHeadline } from "./amount-headline";
import { describePeople } from "./people-text";
import { PersonAmountRow } from "./person-amount-row";

const paymentFormSchema = z.object({
  userIds: z.array(z.string()).min(1, "Choose at least one person."),
  paidOn: z.iso.date(),
  reference: requiredTextSchema(100),
});

type PaymentSheetProps = { people: PersonAmount[]; onClose: () => void };

export function PaymentSheet({ people, onClose }: PaymentSheetProps): ReactNode {
  const { device } = useAdapters();
  const { baseCurrency } = useCurrentUser().organization;
  const { showSuccess } = useOutcome();
  const createMutation = useCreateReimbursement();
  // One id for every attempt, so that a retry after a lost response pays once.
  const [id] = useState(device.generateId);
  const form = useZodForm(paymentFormSchema, {
    userIds: people.map(({ userId }) => userId),
    paidOn: getToday(),
    reference: "",
  });
  const { field: userIds, fieldState } = useController({ control: form.control, name: "userIds" });
  const selectedPeople = people.filter(({ userId }) => userIds.value.includes(userId));
  const expectedAmount = sumMoney(selectedPeople.map(({ amount }) => amount));

  const togglePerson = (userId: string): void =>
    userIds.onChange(
      userIds.value.includes(userId)
        ? userIds.value.filter((selectedId) => selectedId !== userId)
        : [...userIds.value, userId],
    );

  const showPayment = (reimbursement: Reimbursement): void => {
    onClose();
    showSuccess(`Marked ${formatMoney(reimbursement.amount, baseCurrency)} as paid`);
    router.push(`/reimbursements/${reimbursement.id}`);
  };

  return (
    <FormModal
      title="Mark as paid"
      form={form}
      onSave={(values) => createMutation.mutateAsync({ ...values, id, expectedAmount })}
      onSaved={showPayment}
      onClose={onClose}
    >
      <AmountHeadline
        label="Payment"
        amount={expectedAmount}
        detail={describePeople(selectedPeople)}
      />
      <TextField
        autoFocus
        control={form.control}
        name="reference"
        label="Reference"
        placeholder="Payroll run or transfer number"
      />
      <RowGroup>
        <DateField control={form.control} name="paidOn" label="Paid on" />
      </RowGroup>
      <RowGroup
        title="People"
        footer="This records a payment you made elsewhere. It can't be undone, and paid expenses can't be reopened."
      >
        {people.map((person) => (
          <PersonAmountRow
            key={person.userId}
            person={person}
            selected={userIds.value.includes(person.userId)}
            onPress={() => togglePerson(person.userId)}
          />
        ))}
      </RowGroup>
      <FieldMessage error={fieldState.error?.message} />
    </FormModal>
  );
}
