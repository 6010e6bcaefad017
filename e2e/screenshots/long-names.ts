import type { Task, TimeEntry } from "@/api/generated/types.gen";

import type { Account, TestOrganization } from "../support";
import { getUtcToday } from "../support/expenses";

/** Creates a Manager, and their task and time entry of today, all with long texts. */
export async function createLongNamedWork(
  organization: TestOrganization,
): Promise<{ owner: Account; task: Task; entry: TimeEntry }> {
  const owner = await organization.createMember(
    "Manager",
    "Maximiliane Wolfeschlegelsteinhausen-Bergerdorff",
  );
  const { id: projectId } = await organization.createProject({
    name: "International Maritime Conference Center, East Wing Renovation",
  });
  const task = await owner.api.post<Task>("/tasks", {
    projectId,
    title: "Coordinate the acoustic ceiling with the sprinkler and lighting contractors",
    assigneeId: owner.userId,
    dueDate: "2026-01-05",
    billable: true,
  });
  const entry = await owner.api.post<TimeEntry>("/time-entries", {
    projectId,
    taskId: task.id,
    date: getUtcToday(),
    minutes: 1438,
    note: "Walked all fourteen floors with both contractors and marked every clash on the plans.",
  });
  return { owner, task, entry };
}
