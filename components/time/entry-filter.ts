import { z } from "zod";

import type { TimeEntry } from "@/api/generated/types.gen";
import { approvalStateSchema, timeKindSchema } from "@/api/generated/zod.gen";

const stateListSchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.array(approvalStateSchema));

const entryFilterSchema = z
  .object({
    userId: z.uuid(),
    projectId: z.uuid(),
    branchId: z.uuid(),
    taskId: z.uuid(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    billable: z.stringbool(),
    kind: timeKindSchema,
    state: stateListSchema,
  })
  .partial();

export type EntryFilter = z.output<typeof entryFilterSchema>;

/** A malformed link gives the unfiltered list. */
export function parseEntryFilter(routeParameters: object): EntryFilter {
  return entryFilterSchema.safeParse(routeParameters).data ?? {};
}

const EQUALITY_KEYS = ["userId", "projectId", "taskId", "billable", "kind"] as const;

/** Applies the server's filter to a queued entry, except for the branch, which an entry lacks. */
export function matchesEntryFilter(entry: TimeEntry, filter: EntryFilter): boolean {
  const { state = [entry.state], startDate = entry.date, endDate = entry.date } = filter;
  const differs = EQUALITY_KEYS.some((key) => (filter[key] ?? entry[key]) !== entry[key]);
  return (
    !differs && state.includes(entry.state) && entry.date >= startDate && entry.date <= endDate
  );
}
