import type { ApiClient } from "./client";
import type {
  ListTimeEntriesData,
  TimeEntryDetail,
  TimeEntryPage,
  Week,
} from "./generated/types.gen";
import { timeEntryDetailSchema, timeEntryPageSchema, weekSchema } from "./generated/zod.gen";

export type TimeEntryFilter = NonNullable<ListTimeEntriesData["query"]>;

export function listTimeEntries(api: ApiClient, filter: TimeEntryFilter): Promise<TimeEntryPage> {
  return api.get("/time-entries", timeEntryPageSchema, filter);
}

export function getTimeEntry(api: ApiClient, id: string): Promise<TimeEntryDetail> {
  return api.get(`/time-entries/${id}`, timeEntryDetailSchema);
}

export function getWeek(api: ApiClient, weekStart: string): Promise<Week> {
  return api.get(`/weeks/${weekStart}`, weekSchema);
}
