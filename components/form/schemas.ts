import Big from "big.js";
import { z } from "zod";

import { lookupCreateSchema } from "@/api/generated/zod.gen";

const MAXIMUM_DECIMAL = "999999999999.99";
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

type DecimalRules = { maxDecimals: number; allowZero?: boolean; maximum?: string };

function findDecimalProblem(text: string, rules: DecimalRules): string | undefined {
  const { maxDecimals, allowZero = false, maximum = MAXIMUM_DECIMAL } = rules;
  const tooSmallMessage = allowZero ? "Enter 0 or more." : "Enter a number greater than 0.";
  if (text === "" || text.startsWith("-")) return tooSmallMessage;
  if (!DECIMAL_PATTERN.test(text)) return "Enter a number, using digits only.";

  const value = new Big(text);
  if (!allowZero && value.eq(0)) return tooSmallMessage;
  if (!value.round(maxDecimals).eq(value)) {
    return maxDecimals === 0 ? "Enter a whole number." : `Use at most ${maxDecimals} decimals.`;
  }
  return value.gt(maximum) ? "That number is too large." : undefined;
}

function convertDecimal(text: string, rules: DecimalRules, context: z.RefinementCtx): string {
  const problem = findDecimalProblem(text, rules);
  if (problem === undefined) return new Big(text).toFixed();
  context.addIssue({ code: "custom", message: problem });
  return z.NEVER;
}

/** Validates the text of a decimal field, and gives a canonical decimal string. */
export function decimalTextSchema(rules: DecimalRules): z.ZodType<string, string> {
  return z.string().transform((text, context) => convertDecimal(text, rules, context));
}

/** As `decimalTextSchema`, but an empty field gives null. */
export function optionalDecimalTextSchema(rules: DecimalRules): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text, context) => (text === "" ? null : convertDecimal(text, rules, context)));
}

export const amountTextSchema = decimalTextSchema({ maxDecimals: 2 });

export function requiredTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

/** The server gives every name the same limits. */
export const nameSchema = z.string().trim().pipe(lookupCreateSchema.shape.name);

/** A picker holds null or "" until the user chooses. */
export const requiredChoiceSchema = z
  .string()
  .nullable()
  .pipe(z.string("Choose one.").min(1, "Choose one."));

export const hexColorSchema = z
  .string()
  .regex(/^#[\dA-F]{6}$/i, "Enter # and six digits or letters from A to F.");
