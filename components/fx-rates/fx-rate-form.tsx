import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import type { FxRate } from "@/api/generated/types.gen";
import { fxRateCreateSchema } from "@/api/generated/zod.gen";
import {
  AmountField,
  DateField,
  decimalTextSchema,
  FormModal,
  PickerField,
  requiredChoiceSchema,
  useZodForm,
} from "@/components/form";
import { DetailRow, RowGroup, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSaveFxRate } from "@/hooks/use-fx-rates";
import { useLookupOptions } from "@/hooks/use-lookups";
import { getToday } from "@/libs/calendar";
import { formatRelativeDate } from "@/libs/date-format";
import { trimDecimal } from "@/libs/decimal-input";
import { getMessageForCode } from "@/libs/error-messages";

import { FX_RATE_RULES } from "./rate-rules";

const rateFormSchema = z
  .object({
    rate: decimalTextSchema(FX_RATE_RULES),
    base: requiredChoiceSchema,
    quote: requiredChoiceSchema,
    date: fxRateCreateSchema.shape.date,
  })
  .refine(({ base, quote }) => base !== quote, {
    path: ["quote"],
    message: getMessageForCode("same_currency"),
  });

type FxRateFormProps = {
  /** The rate being changed. Its currencies and date identify it, so they are fixed. */
  rate?: FxRate;
  /** The currency that a new rate starts with. */
  defaultCurrency: string | null;
  onClose: () => void;
};

export function FxRateForm({ rate, defaultCurrency, onClose }: FxRateFormProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const currencyOptions = useLookupOptions("currency");
  const saveRate = useSaveFxRate();
  const { showSuccess } = useOutcome();
  const form = useZodForm(rateFormSchema, {
    rate: rate ? trimDecimal(rate.rate, 2) : "",
    base: rate?.base ?? (defaultCurrency === baseCurrency ? null : defaultCurrency),
    quote: rate?.quote ?? baseCurrency,
    date: rate?.date ?? getToday(),
  });
  const { control } = form;
  const [base, quote] = useWatch({ control, name: ["base", "quote"] });
  const currencyProps = { control, options: currencyOptions, disabled: rate !== undefined };

  return (
    <FormModal
      title={rate ? "Change rate" : "New rate"}
      form={form}
      onSave={async (values) => {
        await saveRate.mutateAsync(values);
        showSuccess("Rate saved");
      }}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="rate"
        label="Rate"
        caption={base ? `${quote} for 1 ${base}` : `${quote} for 1 of the other currency`}
        autoFocus
      />
      <RowGroup footer="The rate applies from its date until a newer one. Submitted expenses keep the rate they had.">
        <PickerField {...currencyProps} name="base" label="From" fallbackLabel={base} />
        <PickerField {...currencyProps} name="quote" label="To" fallbackLabel={quote} />
        {rate ? (
          <DetailRow label="Date" value={formatRelativeDate(rate.date)} />
        ) : (
          <DateField control={control} name="date" label="Date" />
        )}
      </RowGroup>
    </FormModal>
  );
}
