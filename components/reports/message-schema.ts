import { z } from "zod";

import { progressUpdateCreateSchema } from "@/api/generated/zod.gen";

/** The sender's own words in an email to a customer. */
export const messageFormSchema = z.object({
  message: z.string().trim().pipe(progressUpdateCreateSchema.shape.message.unwrap().unwrap()),
});
