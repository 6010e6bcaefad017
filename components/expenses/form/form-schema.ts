import Big from "big.js";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import type { DistanceUnit, ExpenseUpdate } from "@/api/generated/types.gen";
import { distanceUnitSchema, expenseUpdateSchema } from "@/api/generated/zod.gen";
import {
  amountTextSchema,
  decimalTextSchema,
  optionalDecimalTextSchema,
  requiredChoiceSchema,
} from "@/components/form";
import { FX_RATE_RULES } from "@/components/fx-rates/rate-rules";
import { isLocked } from "@/libs/entry-rules";
import { getMessageForCode } from "@/libs/error-messages";
import { MILEAGE_RATE_DECIMALS } from "@/libs/expenses/mileage";
import { multiplyMoney } from "@/libs/money";

import type { ExpenseFormContext } from "./form-context";

export type ExpenseKind = "expense" | "mileage";

/** Holds the fields of both kinds, so that switching between them loses nothing. */
export type ExpenseFormValues = {
  kind: ExpenseKind;
  amount: string;
  currency: string;
  fxRate: string;
  taxAmount: string;
  merchantName: string | null;
  paymentTypeId: string | null;
  distance: string;
  distanceUnit: DistanceUnit;
  rate: string;
  typeId: string | null;
  projectId: string | null;
  date: string;
  locationName: string | null;
  receiptKeys: string[];
  billable: boolean;
  note: string;
  attributes: Record<string, string>;
};

/** Merchants and locations go by name, so that new ones can be added offline. */
export type ExpenseInput = Required<Omit<ExpenseUpdate, "merchantId" | "locationId">>;

export type ExpenseFormSectionProps = {
  form: UseFormReturn<ExpenseFormValues, unknown, ExpenseInput>;
  context: ExpenseFormContext;
};

export const distanceTextSchema = decimalTextSchema({ maxDecimals: 2, maximum: "9999999.99" });
export const mileageRateTextSchema = decimalTextSchema({
  maxDecimals: MILEAGE_RATE_DECIMALS,
  maximum: "99999999.9999",
});
export const typedRateTextSchema = optionalDecimalTextSchema(FX_RATE_RULES);

const { shape } = expenseUpdateSchema;

const commonFields = {
  typeId: requiredChoiceSchema,
  projectId: requiredChoiceSchema,
  date: shape.date,
  locationName: shape.locationName.unwrap(),
  receiptKeys: shape.receiptKeys.unwrap(),
  billable: z.boolean(),
  note: z.string().trim().pipe(shape.note.unwrap().unwrap()),
  attributes: z.record(z.string(), z.string()),
};

/** A field of the other kind, which is neither checked nor sent. */
function discardField<Value>(schema: z.ZodType<Value, Value>): z.ZodType<null, Value> {
  return schema.transform(() => null);
}

const purchaseSchema = z
  .object({
    ...commonFields,
    kind: z.literal("expense"),
    amount: amountTextSchema,
    currency: z.string(),
    fxRate: typedRateTextSchema,
    taxAmount: optionalDecimalTextSchema({ maxDecimals: 2, allowZero: true }),
    merchantName: shape.merchantName.unwrap(),
    paymentTypeId: z.string().nullable(),
    distance: discardField(z.string()),
    distanceUnit: discardField(distanceUnitSchema),
    rate: discardField(z.string()),
  })
  .refine(({ amount, taxAmount }) => taxAmount === null || new Big(taxAmount).lte(amount), {
    path: ["taxAmount"],
    message: getMessageForCode("tax_exceeds_amount"),
    when: ({ issues }) => issues.length === 0,
  });

const tripSchema = z
  .object({
    ...commonFields,
    kind: z.literal("mileage"),
    distance: distanceTextSchema,
    distanceUnit: distanceUnitSchema,
    rate: mileageRateTextSchema,
    amount: discardField(z.string()),
    currency: discardField(z.string()),
    fxRate: discardField(z.string()),
    taxAmount: discardField(z.string()),
    merchantName: discardField(z.string().nullable()),
    paymentTypeId: discardField(z.string().nullable()),
  })
  .refine(
    ({ distance, rate }) => amountTextSchema.safeParse(multiplyMoney(distance, rate)).success,
    {
      path: ["distance"],
      message: getMessageForCode("mileage_amount_out_of_range"),
      when: ({ issues }) => issues.length === 0,
    },
  );

export function buildExpenseSchema(
  lockDate: string | null,
): z.ZodType<ExpenseInput, ExpenseFormValues> {
  return z
    .discriminatedUnion("kind", [purchaseSchema, tripSchema])
    .refine(({ date }) => !isLocked(date, lockDate), {
      path: ["date"],
      message: getMessageForCode("period_locked"),
    })
    .transform(({ kind, ...fields }) => ({ ...fields, isMileage: kind === "mileage" }));
}
