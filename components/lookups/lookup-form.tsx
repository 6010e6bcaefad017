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
import { RowGroup, useConfirm, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useCreateLookup, useLookupsQuery, useUpdateLookup } from "@/hooks/use-lookups";
import { getMessageForCode } from "@/libs/error-messages";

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

type LookupValues = z.output<typeof lookupFormSchema>;

/** What is owed follows a payment type's current `employeePaid`, for past expenses too. */
function describePayerChange({ name, employeePaid }: LookupValues): {
  title: string;
  message: string;
} {
  const effect = employeePaid
    ? "becomes owed to the person who logged it, however old it is"
    : "stops being owed to the person who logged it";
  return {
    title: employeePaid ? "Owe people for past expenses?" : "Stop owing people for past expenses?",
    message: `Every approved ${name} expense that hasn't been reimbursed ${effect}. To leave those as they are, add a new payment type instead.`,
  };
}

type LookupFormProps = { kind: LookupKind; lookup?: Lookup; onClose: () => void };

export function LookupForm({ kind, lookup, onClose }: LookupFormProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const createLookup = useCreateLookup();
  const updateLookup = useUpdateLookup();
  const lookups = useLookupsQuery(kind).data ?? [];
  const confirm = useConfirm();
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

  async function saveNewLookup({ active, ...values }: LookupValues): Promise<void | false> {
    // For a name that exists, the server returns that lookup and ignores the other values.
    if (lookups.some(({ name }) => name.toLowerCase() === values.name.toLowerCase())) {
      form.setError("name", { message: getMessageForCode("name_taken") });
      return false;
    }
    await createLookup.mutateAsync({ ...values, kind });
    showSuccess(`${values.name} saved`);
  }

  async function saveChanges(original: Lookup, values: LookupValues): Promise<void | false> {
    if (values.employeePaid !== original.employeePaid) {
      const isConfirmed = await confirm({ ...describePayerChange(values), confirmLabel: "Change" });
      if (!isConfirmed) return false;
    }
    await updateLookup.mutateAsync({ ...values, id: original.id });
    showSuccess(`${values.name} saved`);
  }

  return (
    <FormModal
      title={`${lookup ? "Edit" : "New"} ${LOOKUP_KINDS[kind].noun}`}
      form={form}
      onSave={(values) => (lookup ? saveChanges(lookup, values) : saveNewLookup(values))}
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
            subtitle="Approved expenses paid this way are owed to them, past ones too."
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
