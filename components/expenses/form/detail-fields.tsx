import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { DateField, InlineTextField, PickerField } from "@/components/form";
import { ProjectField } from "@/components/projects/project-field";
import { RowGroup } from "@/components/ui";
import { addCalendarDays } from "@/libs/calendar";

import { findActiveLookup, findLookup, findLookupByName } from "./form-context";
import type { ExpenseFormSectionProps } from "./form-schema";
import { buildLookupOptions } from "./lookup-options";

type NamedLookupFieldProps = ExpenseFormSectionProps & {
  kind: "merchant" | "location";
  label: string;
  onValueChange?: (name: string | null) => void;
};

/** A merchant or location. A new name becomes a lookup when the expense reaches the server. */
function NamedLookupField(props: NamedLookupFieldProps): ReactNode {
  const { form, context, kind, label, onValueChange } = props;
  const name = `${kind}Name` as const;
  const value = useWatch({ control: form.control, name });
  return (
    <PickerField
      control={form.control}
      name={name}
      label={label}
      options={buildLookupOptions(context, kind)}
      clearLabel="None"
      fallbackLabel={value}
      onCreate={(newName) => form.setValue(name, newName, { shouldDirty: true })}
      onValueChange={onValueChange}
    />
  );
}

type DetailFieldsProps = ExpenseFormSectionProps & { onTypePrefill: (typeId: string) => void };

export function DetailFields({ form, context, onTypePrefill }: DetailFieldsProps): ReactNode {
  const { control } = form;
  const { lockDate, baseCurrency } = context.currentUser.organization;
  const [kind, paymentTypeId, distanceUnit] = useWatch({
    control,
    name: ["kind", "paymentTypeId", "distanceUnit"],
  });
  const isPurchase = kind === "expense";

  const prefillFromMerchant = (name: string | null): void => {
    const merchant = findLookupByName(context, "merchant", name);
    const lastEntry = merchant && context.usage.find((entry) => entry.merchantId === merchant.id);
    const type = findActiveLookup(context, lastEntry?.typeId);
    const paymentType = findActiveLookup(context, lastEntry?.paymentTypeId);
    if (type) onTypePrefill(type.id);
    if (paymentType) form.setValue("paymentTypeId", paymentType.id);
  };

  return (
    <RowGroup>
      <ProjectField control={control} name="projectId" />
      <DateField
        control={control}
        name="date"
        label="Date"
        minimumDate={lockDate ? addCalendarDays(lockDate, 1) : undefined}
      />
      {isPurchase && (
        <NamedLookupField
          form={form}
          context={context}
          kind="merchant"
          label="Merchant"
          onValueChange={prefillFromMerchant}
        />
      )}
      {isPurchase && (
        <PickerField
          control={control}
          name="paymentTypeId"
          label="Paid with"
          options={buildLookupOptions(context, "paymentType")}
          clearLabel="None"
          fallbackLabel={findLookup(context, paymentTypeId)?.name}
        />
      )}
      {!isPurchase && (
        <InlineTextField
          decimal
          control={control}
          name="rate"
          label="Rate"
          suffix={`${baseCurrency} per ${distanceUnit}`}
        />
      )}
      <NamedLookupField form={form} context={context} kind="location" label="Location" />
    </RowGroup>
  );
}
