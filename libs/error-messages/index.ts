import { z } from "zod";

import { accountErrorMessages } from "./accounts";
import { adminErrorMessages } from "./admin";
import { commonErrorMessages } from "./common";
import { csvErrorMessages } from "./csv";
import { expenseErrorMessages } from "./expenses";
import { projectErrorMessages } from "./projects";
import { reportErrorMessages } from "./reports";
import { syncErrorMessages } from "./sync";
import { timeErrorMessages } from "./time";

const UNKNOWN_ERROR_MESSAGE = "Something went wrong. Please try again.";

const MESSAGES_BY_CODE: Record<string, string> = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...adminErrorMessages,
  ...syncErrorMessages,
  ...expenseErrorMessages,
  ...timeErrorMessages,
  ...projectErrorMessages,
  ...reportErrorMessages,
  ...csvErrorMessages,
};

const errorDetailsSchema = z.object({
  code: z.string(),
  status: z.number().nullish(),
  fields: z.array(z.object({ field: z.string(), code: z.string() })).catch([]),
});

type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** Reads the code, status and field errors from any thrown value. */
export function getErrorDetails(error: unknown): ErrorDetails {
  return errorDetailsSchema.safeParse(error).data ?? { code: "unknown", fields: [] };
}

export function getMessageForCode(code: string, fallback = UNKNOWN_ERROR_MESSAGE): string {
  return MESSAGES_BY_CODE[code] ?? fallback;
}

/** Returns a sentence for the user. The server's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  const { code, fields } = getErrorDetails(error);
  const fieldMessage = fields.map((field) => MESSAGES_BY_CODE[field.code]).find(Boolean);
  return fieldMessage ?? getMessageForCode(code);
}
