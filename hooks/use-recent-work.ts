import { toWork, type Work } from "@/libs/time-entries";

import { useQueuedDrafts } from "./use-drafts";
import { useHomeQuery } from "./use-home";

/** The business work of the user's latest entries, queued ones included: each task once. */
export function useRecentWork(): Work[] {
  const { data, dataUpdatedAt } = useHomeQuery();
  const queuedEntries = useQueuedDrafts("time", dataUpdatedAt)
    .flatMap(({ record, status }) => (record && status !== "rejected" ? [record] : []))
    .reverse();

  const workByKey = new Map<string, Work>();
  for (const source of [...queuedEntries, ...(data?.recentWork ?? [])]) {
    const key = source.taskId ?? source.projectId;
    if (source.kind === "business" && !workByKey.has(key)) {
      workByKey.set(key, { ...toWork(source), note: "", attributes: {} });
    }
  }
  return [...workByKey.values()];
}
