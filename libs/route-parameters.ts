import { z } from "zod";

import { approvalStateSchema } from "@/api/generated/zod.gen";

/** A link can hold anything, so a malformed parameter is left out. */
export function ignoreInvalid<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

const stateListSchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.array(approvalStateSchema));

/** The filters that a link to the expense list or the time entry list can set. */
export const listParametersSchema = z.object({
  state: ignoreInvalid(stateListSchema),
  userId: ignoreInvalid(z.uuid()),
  projectId: ignoreInvalid(z.uuid()),
  branchId: ignoreInvalid(z.uuid()),
  startDate: ignoreInvalid(z.iso.date()),
  endDate: ignoreInvalid(z.iso.date()),
  billable: ignoreInvalid(z.stringbool()),
});
