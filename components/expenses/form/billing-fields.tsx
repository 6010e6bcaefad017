import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { InlineTextField } from "@/components/form";
import { Chip, ChipRow, RowGroup } from "@/components/ui";

import type { ExpenseFormSectionProps } from "./form-schema";

/** Few expenses need these, so they are chips that leave "Save and submit" in view. */
export function BillingFields({ form }: Pick<ExpenseFormSectionProps, "form">): ReactNode {
  const { control } = form;
  const [kind, currency] = useWatch({ control, name: ["kind", "currency"] });
  const { field: billable } = useController({ control, name: "billable" });
  const [hasInitialTax] = useState(form.getValues("taxAmount") !== "");
  const [isTaxAdded, setIsTaxAdded] = useState(false);
  const isPurchase = kind === "expense";
  const hasTaxField = hasInitialTax || isTaxAdded;
  return (
    <>
      {isPurchase && hasTaxField && (
        <RowGroup>
          <InlineTextField
            decimal
            control={control}
            name="taxAmount"
            label="Tax included"
            placeholder="0"
            suffix={currency}
            autoFocus={isTaxAdded && form.getValues("taxAmount") === ""}
          />
        </RowGroup>
      )}
      <ChipRow>
        <Chip
          label="Billable"
          icon={billable.value ? "check-circle" : "circle"}
          selected={billable.value}
          onPress={() => billable.onChange(!billable.value)}
        />
        {isPurchase && !hasTaxField && (
          <Chip label="Add tax" icon="plus" onPress={() => setIsTaxAdded(true)} />
        )}
      </ChipRow>
    </>
  );
}
