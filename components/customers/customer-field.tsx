import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useAdapters } from "@/adapters/adapters-context";
import { PickerRow, type FieldProps } from "@/components/form";
import { useOutcome } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useCreateCustomer, useCustomersQuery } from "@/hooks/use-customers";

type CustomerFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, "label"> & {
  /** Shown until the customers have loaded. */
  currentName?: string | null;
};

/** A picker row that can add a customer under the name that was searched for. */
export function CustomerField<Values extends FieldValues>({
  control,
  name,
  currentName,
}: CustomerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { device } = useAdapters();
  const can = useCan();
  const { showError } = useOutcome();
  const customers = useCustomersQuery().data ?? [];
  const creation = useCreateCustomer();

  const addCustomer = (customerName: string): void =>
    creation.mutate(
      { id: device.generateId(), name: customerName },
      { onSuccess: (customer) => field.onChange(customer.id), onError: showError },
    );

  return (
    <PickerRow<string>
      label="Customer"
      options={customers.map((customer) => ({ value: customer.id, label: customer.name }))}
      clearLabel="None"
      fallbackLabel={creation.data?.name ?? currentName}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onCreate={can("customer", "add") ? addCustomer : undefined}
    />
  );
}
