import { z } from "zod";

import { timeEntryUpdateSchema, timeKindSchema } from "@/api/generated/zod.gen";
import { requiredChoiceSchema } from "@/components/form";

import { findDurationError } from "./duration-rules";

const entryFields = timeEntryUpdateSchema.shape;

export const timeFormSchema = z
  .object({
    mode: z.enum(["duration", "timer"]),
    duration: z.string(),
    date: entryFields.date,
    projectId: requiredChoiceSchema,
    taskId: z.string().nullable(),
    kind: timeKindSchema,
    billable: z.boolean(),
    note: z.string().trim().pipe(entryFields.note.unwrap().unwrap()),
    attributes: z.record(z.string(), entryFields.attributes.unwrap().valueType),
  })
  .superRefine(({ mode, duration }, context) => {
    const message = mode === "duration" && findDurationError(duration, 0);
    if (message) context.addIssue({ code: "custom", path: ["duration"], message });
  });

export type TimeFormInput = z.input<typeof timeFormSchema>;
export type TimeFormValues = z.output<typeof timeFormSchema>;
