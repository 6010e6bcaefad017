import type { ReactNode } from "react";

import type { BudgetUsage } from "@/api/generated/types.gen";
import { ProjectCard } from "@/components/projects/project-card";
import { Banner, SectionHeader } from "@/components/ui";

/** Active projects at 90% of a budget or more, whatever the date range. Exceeded ones are first. */
export function ProjectsAtRisk({ budgets }: { budgets: BudgetUsage[] }): ReactNode {
  if (budgets.length === 0) return null;
  const riskyBudgets = [
    ...budgets.filter(({ status }) => status === "exceeded"),
    ...budgets.filter(({ status }) => status === "warning"),
  ];
  return (
    <>
      <SectionHeader title="Projects at risk" />
      {riskyBudgets.length === 0 && (
        <Banner tone="success" message="Every project is below 90% of its budget." />
      )}
      {riskyBudgets.map((budget) => (
        <ProjectCard
          key={budget.projectId}
          projectId={budget.projectId}
          name={budget.projectName}
          icon="trending-up"
          budget={budget}
        />
      ))}
    </>
  );
}
