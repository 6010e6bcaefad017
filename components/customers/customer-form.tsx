import { useState, type ReactNode } from "react";
import { z } from "zod";

import { useAdapters } from "@/adapters/adapters-context";
import type { Customer, CustomerInput } from "@/api/generated/types.gen";
import { FormModal, nameSchema, TextField, useZodForm } from "@/components/form";
import { useOutcome } from "@/components/ui";
import { useCreateCustomer, useUpdateCustomer } from "@/hooks/use-customers";

const customerFormSchema = z.object({
  name: nameSchema,
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(z.email().max(254).nullable()),
}) satisfies z.ZodType<CustomerInput>;

type CustomerFormProps = { customer?: Customer; onClose: () => void };

export function CustomerForm({ customer, onClose }: CustomerFormProps): ReactNode {
  const { device } = useAdapters();
  const [id] = useState(() => customer?.id ?? device.generateId());
  const form = useZodForm(customerFormSchema, {
    name: customer?.name ?? "",
    email: customer?.email ?? "",
  });
  const creation = useCreateCustomer();
  const update = useUpdateCustomer(id);
  const { showSuccess } = useOutcome();

  const saveCustomer = async (values: CustomerInput): Promise<void> => {
    await (customer ? update.mutateAsync(values) : creation.mutateAsync({ ...values, id }));
    showSuccess("Customer saved");
  };

  return (
    <FormModal
      title={customer ? "Edit customer" : "New customer"}
      form={form}
      onSave={saveCustomer}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!customer}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        hint="Optional. Reports and progress updates go to this address."
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormModal>
  );
}
