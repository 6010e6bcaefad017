import type { TimeEntry } from "@/api/generated/types.gen";
import type { DayMinutes, Work } from "@/libs/time-entries";

import { useCurrentUser } from "./use-current-user";
import { useDraftActions } from "./use-drafts";

type EntryValues = Work & DayMinutes & { id: string };

const NEW_ENTRY_FIELDS = {
  state: "draft",
  timesheetId: null,
  imported: false,
  hourlyRate: null,
  billableAmount: null,
} as const;

/** Queues a new entry, or an edit of `previous`. Resolves once it is stored on the device. */
export function useSaveTimeEntry(): (values: EntryValues, previous?: TimeEntry) => Promise<void> {
  const drafts = useDraftActions("time");
  const { user } = useCurrentUser();
  return (values, previous) => {
    const { projectId, taskId, date, minutes, kind, billable, note, attributes } = values;
    const unchangedFields = previous ?? {
      ...NEW_ENTRY_FIELDS,
      userId: user.id,
      userName: user.displayName,
    };
    return drafts.save({
      input: { projectId, taskId, date, minutes, kind, billable, note, attributes },
      record: { ...unchangedFields, ...values },
      previous: previous ?? null,
    });
  };
}
