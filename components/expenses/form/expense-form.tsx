import { useState, type ReactNode } from "react";
import { Controller, useWatch } from "react-hook-form";

import type { Expense } from "@/api/generated/types.gen";
import { AttributeFields } from "@/components/attributes/attribute-fields";
import { ChipsField, FormSheet, NoteField, SegmentedField, useZodForm } from "@/components/form";
import { ReceiptField } from "@/components/receipts/receipt-field";

import { BillingFields } from "./billing-fields";
import { DetailFields } from "./detail-fields";
import type { ExpenseFormContext } from "./form-context";
import { buildExpenseSchema, type ExpenseFormValues, type ExpenseKind } from "./form-schema";
import { getDefaultTypeId } from "./initial-values";
import { buildTypeOptions } from "./lookup-options";
import { PurchaseFigure } from "./purchase-figure";
import { TripFigure } from "./trip-figure";
import { useSaveExpense } from "./use-save-expense";

const KIND_OPTIONS = [
  { value: "expense", label: "Expense" },
  { value: "mileage", label: "Mileage" },
];

type ExpenseFormProps = {
  context: ExpenseFormContext;
  initialValues: ExpenseFormValues;
  /** The expense being edited. */
  expense?: Expense;
  /** Shown above the fields. */
  notice?: ReactNode;
};

export function ExpenseForm(props: ExpenseFormProps): ReactNode {
  const { context, initialValues, expense = null, notice } = props;
  const schema = buildExpenseSchema(context.currentUser.organization.lockDate);
  const form = useZodForm(schema, initialValues);
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });
  const [firstTypeId, setFirstTypeId] = useState(initialValues.typeId);
  const { saveDraft, saveAndSubmit } = useSaveExpense({ form, context }, expense);

  const prefillType = (typeId: string | null): void => {
    form.setValue("typeId", typeId);
    setFirstTypeId(typeId);
  };
  const changeKind = (newKind: ExpenseKind): void => {
    if (newKind === kind) return;
    const isInitialKind = newKind === initialValues.kind;
    prefillType(isInitialKind ? initialValues.typeId : getDefaultTypeId(context, newKind));
    form.clearErrors();
  };

  const Figure = kind === "mileage" ? TripFigure : PurchaseFigure;
  return (
    <FormSheet
      title={`${expense ? "Edit" : "New"} ${kind}`}
      form={form}
      onSave={saveDraft}
      footerAction={{ label: "Save and submit", onSave: saveAndSubmit }}
    >
      {notice}
      <SegmentedField
        control={control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
        onValueChange={(value) => changeKind(value === "mileage" ? "mileage" : "expense")}
      />
      <Figure form={form} context={context} autoFocus={!expense} />
      <ChipsField
        control={control}
        name="typeId"
        label="Type"
        options={buildTypeOptions(context, kind, firstTypeId)}
      />
      <Controller
        control={control}
        name="receiptKeys"
        render={({ field }) => <ReceiptField value={field.value} onChange={field.onChange} />}
      />
      <DetailFields form={form} context={context} onTypePrefill={prefillType} />
      <NoteField control={control} name="note" label="Note" />
      <BillingFields form={form} />
      <AttributeFields control={control} name="attributes" entity="expense" />
    </FormSheet>
  );
}
