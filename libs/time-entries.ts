import type { RecentWork, TaskSummary, TimeEntry } from "@/api/generated/types.gen";

import { getWeekEnd } from "./calendar";

export const MAX_MINUTES_PER_DAY = 1440;

/** What time is spent on: an entry without its date and duration. */
export type Work = Pick<
  TimeEntry,
  "projectId" | "projectName" | "taskId" | "taskTitle" | "kind" | "billable" | "note" | "attributes"
>;

export type DayMinutes = Pick<TimeEntry, "date" | "minutes">;

export function toWork(source: Work | RecentWork): Work {
  const { projectId, projectName, taskId, taskTitle, kind, billable } = source;
  const { note, attributes } = { note: "", attributes: {}, ...source };
  return { projectId, projectName, taskId, taskTitle, kind, billable, note, attributes };
}

export function buildTaskWork(task: TaskSummary): Work {
  return {
    projectId: task.projectId,
    projectName: task.projectName,
    taskId: task.id,
    taskTitle: task.title,
    kind: "business",
    billable: task.billable,
    note: "",
    attributes: {},
  };
}

export function getWorkTitle({ taskTitle, note, kind, projectName }: Work): string {
  return taskTitle || note || (kind === "personal" ? "Personal time" : projectName);
}

/** "Harbor Office Fit-out · Billable", without what the title already says. */
export function describeWork(work: Work): string {
  const title = getWorkTitle(work);
  const parts = [
    title !== work.projectName && work.projectName,
    work.billable && "Billable",
    work.kind === "personal" && "Personal",
  ];
  return parts.filter(Boolean).join(" · ") || "No task";
}

export function filterByWeek<Item extends DayMinutes>(items: Item[], weekStart: string): Item[] {
  const weekEnd = getWeekEnd(weekStart);
  return items.filter(({ date }) => date >= weekStart && date <= weekEnd);
}

export function sumMinutes(items: readonly DayMinutes[]): number {
  return items.reduce((total, { minutes }) => total + minutes, 0);
}

export function sumDayMinutes(items: readonly DayMinutes[], date: string): number {
  return sumMinutes(items.filter((item) => item.date === date));
}
