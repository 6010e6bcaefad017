import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { z } from "zod";

import type { Lookup, LookupKind } from "@/api/generated/types.gen";
import {
  FormModal,
  InlineTextField,
  nameSchema,
  optionalDecimalTextSchema,
  SwitchField,
  TextField,
  useZodForm,
} from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useCreateLookup, useUpdateLookup } from "@/hooks/use-lookups";

import { IconGrid } from "./icon-grid";
import { LOOKUP_KINDS } from "./lookup-kinds";

const lookupFormSchema = z.object({
  name: nameSchema,
  icon: z.string().nullable(),
  accountCode: z
    .string()
    .trim()
    .max(40)
    .transform((code) => code || null),
  limitAmount: optionalDecimalTextSchema({ maxDecimals: 2 }),
  employeePaid: z.boolean(),
  active: z.boolean(),
});

type LookupFormProps = { kind: LookupKind; lookup?: Lookup; onClose: () => void };

export function LookupForm({ kind, lookup, onClose }: LookupFormProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const createLookup = useCreateLookup();
  const updateLookup = useUpdateLookup();
  const { showSuccess } = useOutcome();
  const form = useZodForm(lookupFormSchema, {
    name: lookup?.name ?? "",
    icon: lookup?.icon ?? (kind === "expenseType" ? "tag" : null),
    accountCode: lookup?.accountCode ?? "",
    limitAmount: lookup?.limitAmount ?? "",
    employeePaid: lookup?.employeePaid ?? false,
    active: lookup?.active ?? true,
  });
  const { control } = form;

  async function saveLookup({
    active,
    ...values
  }: z.output<typeof lookupFormSchema>): Promise<void> {
    if (lookup) await updateLookup.mutateAsync({ ...values, active, id: lookup.id });
    else await createLookup.mutateAsync({ ...values, kind });
    showSuccess(`${values.name} saved`);
  }

  return (
    <FormModal
      title={`${lookup ? "Edit" : "New"} ${LOOKUP_KINDS[kind].noun}`}
      form={form}
      onSave={saveLookup}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!lookup} />
      {kind === "expenseType" && (
        <>
          <Controller
            control={control}
            name="icon"
            render={({ field }) => <IconGrid value={field.value} onChange={field.onChange} />}
          />
          <RowGroup footer="The account code appears in exports. An expense above the limit is flagged for its approver.">
            <InlineTextField
              control={control}
              name="accountCode"
              label="Account code"
              placeholder="None"
              autoCapitalize="characters"
            />
            <InlineTextField
              decimal
              control={control}
              name="limitAmount"
              label={`Limit (${baseCurrency})`}
              placeholder="No limit"
            />
          </RowGroup>
        </>
      )}
      <RowGroup>
        {kind === "paymentType" && (
          <SwitchField
            control={control}
            name="employeePaid"
            label="Paid by the employee"
            subtitle="Approved expenses paid this way are owed to them."
          />
        )}
        {lookup && (
          <SwitchField
            control={control}
            name="active"
            label="Active"
            subtitle="When off, new expenses can't use it. Old ones still show it."
          />
        )}
      </RowGroup>
    </FormModal>
  );
}
