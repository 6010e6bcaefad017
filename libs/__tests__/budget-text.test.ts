import { buildBudgetUsage, buildHoursUsage, buildMoneyUsage } from "@/testing/project-factories";

import { describeBudgetWarning, listBudgetLabels } from "../budget-text";

const HIDDEN_FIGURES = { includesTime: true, usedPercent: null, spending: null };

describe("describeBudgetWarning", () => {
  it("adds the run-out date to the used share", () => {
    expect(describeBudgetWarning(buildBudgetUsage(), "USD", "2020-01-22")).toBe(
      "91% of the budget is used. At this pace it runs out around Jan 22, 2020.",
    );
  });

  it("gives the excess of an overspent budget", () => {
    const money = buildMoneyUsage({ status: "exceeded", budget: "909.99" });

    expect(describeBudgetWarning(buildBudgetUsage({ money }), "USD")).toBe("Over budget by $0.01.");
  });

  it.each([
    ["warning", "At least 90% of the budget is used."],
    ["exceeded", "Over budget."],
  ] as const)("gives only the %s status when the figures are hidden", (status, expectedText) => {
    const money = buildMoneyUsage({ ...HIDDEN_FIGURES, status });

    expect(describeBudgetWarning(buildBudgetUsage({ money }), "USD")).toBe(expectedText);
  });

  it("omits the budget that is below 90%", () => {
    const usage = buildBudgetUsage({
      money: buildMoneyUsage({ status: "ok" }),
      hours: buildHoursUsage(),
    });

    expect(describeBudgetWarning(usage, "USD")).toBe("95% of the hours budget is used.");
  });

  it("gives the excess of an hours budget", () => {
    const hours = buildHoursUsage({ status: "exceeded", budgetMinutes: 480 });

    expect(describeBudgetWarning(buildBudgetUsage({ money: null, hours }), "USD")).toBe(
      "Over the hours budget by 1h 30m.",
    );
  });
});

describe("listBudgetLabels", () => {
  it("labels each budget with its own status", () => {
    const labels = listBudgetLabels({
      money: buildMoneyUsage(),
      hours: buildHoursUsage({ status: "exceeded" }),
    });

    expect(labels).toEqual([
      { label: "Budget at 91%", status: "warning" },
      { label: "Over hours budget", status: "exceeded" },
    ]);
  });
});
