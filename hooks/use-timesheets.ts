import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type {
  ReminderResult,
  TeamWeek,
  Timesheet,
  TimesheetDetail,
  TimesheetSubmission,
  WeekSelection,
} from "@/api/generated/types.gen";
import {
  discardWeekDrafts,
  getTeamWeek,
  getTimesheet,
  sendWeekReminders,
  submitWeek,
  withdrawTimesheet,
} from "@/api/timesheets";
import { getWeekEnd } from "@/libs/calendar";
import { isEditable, isLocked } from "@/libs/entry-rules";
import { filterByWeek } from "@/libs/time-entries";

import { useApiClient } from "./use-api-client";
import { useCurrentUser } from "./use-current-user";
import { useDraftActions, useQueuedDrafts } from "./use-drafts";
import { useOnlineMutation } from "./use-online-mutation";

export function useTimesheetQuery(id: string): UseQueryResult<TimesheetDetail> {
  const api = useApiClient();
  return useQuery({ queryKey: ["time", "timesheet", id], queryFn: () => getTimesheet(api, id) });
}

export function useTeamWeekQuery(weekStart: string): UseQueryResult<TeamWeek> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["time", "teamWeek", weekStart],
    queryFn: () => getTeamWeek(api, weekStart),
    meta: { dependsOn: ["people"] },
  });
}

/** Waits for the week's queued writes first, so that the server submits what the user sees. */
export function useSubmitWeek(): UseMutationResult<TimesheetSubmission, Error, WeekSelection> {
  const api = useApiClient();
  const drafts = useDraftActions("time");
  const { lockDate } = useCurrentUser().organization;
  const unsentDrafts = useQueuedDrafts("time", Infinity);
  const changedEntries = unsentDrafts
    .flatMap(({ record, previous }) => [record, previous])
    .filter((entry) => entry !== null);

  return useOnlineMutation({
    mutationFn: async (week: WeekSelection) => {
      await drafts.waitUntilSynced(
        filterByWeek(changedEntries, week.weekStart).map(({ id }) => id),
      );
      return submitWeek(api, week);
    },
    onSuccess: ({ id: timesheetId, userId, weekStart }) =>
      drafts.updateSyncedRecords(
        (entry) =>
          entry.userId === userId &&
          entry.date >= weekStart &&
          entry.date <= getWeekEnd(weekStart) &&
          isEditable(entry) &&
          !isLocked(entry.date, lockDate),
        { state: "submitted", timesheetId },
      ),
    invalidates: ["time"],
  });
}

export function useDiscardWeekDrafts(): UseMutationResult<void, Error, WeekSelection> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (week: WeekSelection) => discardWeekDrafts(api, week),
    invalidates: ["time"],
  });
}

export function useWithdrawTimesheet(): UseMutationResult<Timesheet, Error, string> {
  const api = useApiClient();
  const drafts = useDraftActions("time");
  return useOnlineMutation({
    mutationFn: (id: string) => withdrawTimesheet(api, id),
    onSuccess: ({ id }) =>
      drafts.updateSyncedRecords(({ timesheetId }) => timesheetId === id, { state: "draft" }),
    invalidates: ["time"],
  });
}

export function useSendWeekReminders(
  weekStart: string,
): UseMutationResult<ReminderResult, Error, string[]> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (userIds: string[]) => sendWeekReminders(api, weekStart, userIds),
    invalidates: ["time"],
  });
}
