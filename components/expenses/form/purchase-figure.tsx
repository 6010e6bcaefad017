import { useEffect, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { AmountField, amountTextSchema, InlineTextField } from "@/components/form";
import { RowGroup } from "@/components/ui";
import { useStoredFxRate } from "@/hooks/use-fx-rates";
import { useIsOnline } from "@/hooks/use-is-online";
import { formatFxRate } from "@/libs/expenses/text";
import { multiplyMoney } from "@/libs/money";
import { formatMoney, getCurrencySymbol } from "@/libs/number-format";

import { typedRateTextSchema, type ExpenseFormSectionProps } from "./form-schema";
import { buildCurrencyOptions } from "./lookup-options";
import { UnitChip } from "./unit-chip";

type PurchaseFigureProps = ExpenseFormSectionProps & { autoFocus: boolean };

/** The amount with its currency, its value in the base currency, and a rate field if none exists. */
export function PurchaseFigure({ form, context, autoFocus }: PurchaseFigureProps): ReactNode {
  const { control, setValue } = form;
  const { baseCurrency } = context.currentUser.organization;
  const [amountText, currency, rateText, date] = useWatch({
    control,
    name: ["amount", "currency", "fxRate", "date"],
  });
  const isOnline = useIsOnline();
  const { storedRate, isMissing } = useStoredFxRate(currency, date);

  // The rate field is hidden then, so an invalid text in it could not be corrected.
  useEffect(() => {
    if (storedRate) setValue("fxRate", "");
  }, [storedRate, setValue]);

  const changeCurrency = (code: string): void => {
    if (code === currency) return;
    setValue("currency", code, { shouldDirty: true });
    setValue("fxRate", "");
    form.clearErrors("fxRate");
  };

  const amount = amountTextSchema.safeParse(amountText).data ?? "0";
  const rate = storedRate?.rate ?? typedRateTextSchema.safeParse(rateText).data;
  const baseAmount = rate && formatMoney(multiplyMoney(amount, rate), baseCurrency);
  const caption = rate
    ? `${baseAmount} ${formatFxRate(rate, storedRate?.date ?? null)}`
    : undefined;

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        // The chip beside the figure already shows the code of a currency without a symbol.
        currency={getCurrencySymbol(currency) === currency ? undefined : currency}
        caption={caption}
        autoFocus={autoFocus}
        trailing={
          <UnitChip
            label="Currency"
            options={buildCurrencyOptions(context)}
            value={currency}
            onChange={changeCurrency}
          />
        }
      />
      {isMissing && (
        <RowGroup
          footer={
            isOnline
              ? `There's no ${currency} rate for this date. Type the one you paid; your approver will see that it was typed.`
              : `This phone has no ${currency} rate for this date. Type one, or leave it until you're online.`
          }
        >
          <InlineTextField
            decimal
            control={control}
            name="fxRate"
            label="Exchange rate"
            placeholder="0"
            suffix={`${baseCurrency} per ${currency}`}
          />
        </RowGroup>
      )}
    </>
  );
}
