import type {
  BudgetUsage,
  HoursBudgetUsage,
  MoneyBudgetUsage,
  Project,
  ProjectSummary,
} from "@/api/generated/types.gen";

import { buildCurrentUser } from "./account-factories";

export const PROJECT_ID = "01900000-0000-7000-8000-000000000101";

export function buildProject(overrides?: Partial<Project>): Project {
  const branch = buildCurrentUser().branches[0]!;
  return {
    id: PROJECT_ID,
    name: "Harbor Office",
    branchId: branch.id,
    branchName: branch.name,
    type: "internal",
    customerId: null,
    customerName: null,
    status: "active",
    budget: "1000.00",
    budgetIncludesTime: false,
    budgetMinutes: null,
    attributes: {},
    ...overrides,
  };
}

/** 910.00 of 1,000.00 */
export function buildMoneyUsage(overrides?: Partial<MoneyBudgetUsage>): MoneyBudgetUsage {
  return {
    status: "warning",
    budget: "1000.00",
    includesTime: false,
    usedPercent: 91,
    spending: { spentAmount: "910.00", approvedAmount: "850.00", submittedAmount: "60.00" },
    ...overrides,
  };
}

/** 9h 30m of 10h */
export function buildHoursUsage(overrides?: Partial<HoursBudgetUsage>): HoursBudgetUsage {
  return {
    status: "warning",
    budgetMinutes: 600,
    usedPercent: 95,
    approvedMinutes: 510,
    submittedMinutes: 60,
    ...overrides,
  };
}

export function buildBudgetUsage(overrides?: Partial<BudgetUsage>): BudgetUsage {
  return {
    projectId: PROJECT_ID,
    projectName: "Harbor Office",
    status: "warning",
    money: buildMoneyUsage(),
    hours: null,
    ...overrides,
  };
}

export function buildProjectSummary(overrides?: Partial<ProjectSummary>): ProjectSummary {
  return {
    budgetStatus: "warning",
    budgetUsage: buildBudgetUsage(),
    spentAmount: "910.00",
    approvedAmount: "850.00",
    submittedAmount: "60.00",
    spendHistory: [
      { date: "2026-01-12", cumulativeAmount: "0.00" },
      { date: "2026-01-13", cumulativeAmount: "850.00" },
      { date: "2026-01-14", cumulativeAmount: "910.00" },
    ],
    runOutDate: null,
    expenseAmount: "910.00",
    totalMinutes: 0,
    billableMinutes: 0,
    billableAmount: null,
    taskCount: 0,
    closedTaskCount: 0,
    hasEntries: true,
    ...overrides,
  };
}
