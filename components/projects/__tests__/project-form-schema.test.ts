import { buildProject } from "@/testing/project-factories";

import {
  buildProjectValues,
  projectFormSchema,
  type ProjectFormValues,
} from "../project-form-schema";

function parseForm(overrides: Partial<ProjectFormValues>) {
  return projectFormSchema.parse({ ...buildProjectValues(buildProject()), ...overrides });
}

describe("projectFormSchema", () => {
  it("converts the hours budget to minutes", () => {
    expect(parseForm({ budgetHours: "7.5" }).budgetMinutes).toBe(450);
  });

  it.each([1, 20, 59, 601])(
    "saves an untouched hours budget of %i minutes unchanged",
    (budgetMinutes) => {
      expect(parseForm(buildProjectValues(buildProject({ budgetMinutes }))).budgetMinutes).toBe(
        budgetMinutes,
      );
    },
  );

  it("drops the customer of a project that became internal", () => {
    expect(parseForm({ type: "internal", customerId: "customer-1" }).customerId).toBeNull();
  });

  it("stops including time when the budget is cleared", () => {
    expect(parseForm({ budget: "", budgetIncludesTime: true }).budgetIncludesTime).toBe(false);
  });
});
