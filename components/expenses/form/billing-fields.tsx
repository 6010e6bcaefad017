import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { InlineTextField, SwitchField } from "@/components/form";
import { RowGroup } from "@/components/ui";

import type { ExpenseFormSectionProps } from "./form-schema";

export function BillingFields({ form }: Pick<ExpenseFormSectionProps, "form">): ReactNode {
  const { control } = form;
  const [kind, currency] = useWatch({ control, name: ["kind", "currency"] });
  return (
    <RowGroup>
      {kind === "expense" && (
        <InlineTextField
          decimal
          control={control}
          name="taxAmount"
          label="Tax included"
          placeholder="0"
          suffix={currency}
        />
      )}
      <SwitchField control={control} name="billable" label="Billable" />
    </RowGroup>
  );
}
