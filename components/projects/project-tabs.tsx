import { useState, type ReactNode } from "react";

import type { Project } from "@/api/generated/types.gen";
import { ProjectExpenseList } from "@/components/expenses/project-expense-list";
import { ProjectTaskList } from "@/components/tasks/project-task-list";
import { ProjectTimeList } from "@/components/time/project-time-list";
import { SegmentedControl, type Choice } from "@/components/ui";
import { useCan, useCanViewTeamEntries } from "@/hooks/use-current-user";

type TabEntity = "task" | "time" | "expense";

const TABS: Choice<TabEntity>[] = [
  { value: "task", label: "Tasks" },
  { value: "time", label: "Time" },
  { value: "expense", label: "Expenses" },
];

/** The project's tasks, time and expenses. A list that the user may not view has no tab. */
export function ProjectTabs({ project }: { project: Project }): ReactNode {
  const can = useCan();
  const [chosenEntity, setChosenEntity] = useState<TabEntity>("task");
  const canViewTeamEntries = useCanViewTeamEntries();
  const tabs = TABS.filter(({ value }) => can(value, "view") || canViewTeamEntries(value));
  const entity = (tabs.find(({ value }) => value === chosenEntity) ?? tabs[0])?.value;
  if (!entity) return null;

  return (
    <>
      <SegmentedControl options={tabs} value={entity} onChange={setChosenEntity} />
      {entity === "task" && <ProjectTaskList projectId={project.id} />}
      {entity === "time" && <ProjectTimeList projectId={project.id} />}
      {entity === "expense" && <ProjectExpenseList projectId={project.id} />}
    </>
  );
}
