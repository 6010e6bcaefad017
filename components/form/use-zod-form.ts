import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { formatInteger } from "@/libs/number-format";

/** Words zod's built-in checks for the user. A message in the schema takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === "" || issue.input === null || issue.input === undefined) {
    return "This is required.";
  }
  if (issue.code === "too_small") {
    const minimum = formatInteger(Number(issue.minimum));
    if (issue.origin === "string") return `Use at least ${minimum} characters.`;
    return issue.origin === "array" ? `Choose at least ${minimum}.` : `Enter ${minimum} or more.`;
  }
  if (issue.code === "too_big") {
    const maximum = formatInteger(Number(issue.maximum));
    if (issue.origin === "string") return `Use at most ${maximum} characters.`;
    return issue.origin === "array" ? `Choose at most ${maximum}.` : `Enter ${maximum} or less.`;
  }
  if (issue.code === "invalid_format" && issue.format === "email") {
    return "Enter an email address like name@example.com.";
  }
  return "This doesn't look right.";
}

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues });
}
