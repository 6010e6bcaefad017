import Big from "big.js";
import { z } from "zod";

import type { Project, ProjectInput } from "@/api/generated/types.gen";
import { projectTypeSchema } from "@/api/generated/zod.gen";
import { nameSchema, optionalDecimalTextSchema, requiredChoiceSchema } from "@/components/form";

const MAX_BUDGET_HOURS = "1000000";

export const projectFormSchema = z
  .object({
    name: nameSchema,
    type: projectTypeSchema,
    customerId: z.string().nullable(),
    branchId: requiredChoiceSchema,
    budget: optionalDecimalTextSchema({ maxDecimals: 2 }),
    budgetIncludesTime: z.boolean(),
    budgetHours: optionalDecimalTextSchema({ maxDecimals: 2, maximum: MAX_BUDGET_HOURS }),
    attributes: z.record(z.string(), z.string()),
  })
  .transform(({ budgetHours, ...values }): ProjectInput => ({
    ...values,
    customerId: values.type === "customer" ? values.customerId : null,
    budgetIncludesTime: values.budgetIncludesTime && values.budget !== null,
    budgetMinutes: budgetHours === null ? null : new Big(budgetHours).times(60).round().toNumber(),
  }));

export type ProjectFormValues = z.input<typeof projectFormSchema>;

export function buildNewProjectValues(branchId: string | null): ProjectFormValues {
  return {
    name: "",
    type: "customer",
    customerId: null,
    branchId,
    budget: "",
    budgetIncludesTime: false,
    budgetHours: "",
    attributes: {},
  };
}

export function buildProjectValues(project: Project): ProjectFormValues {
  const { name, type, customerId, branchId, budget, budgetIncludesTime, budgetMinutes } = project;
  return {
    name,
    type,
    customerId,
    branchId,
    budget: budget ?? "",
    budgetIncludesTime,
    // Two decimals of an hour are finer than a minute, so saving restores the same minutes.
    budgetHours: budgetMinutes === null ? "" : new Big(budgetMinutes).div(60).round(2).toFixed(),
    attributes: project.attributes,
  };
}
