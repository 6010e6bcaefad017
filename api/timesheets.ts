import { noContentSchema, REPEATABLE, type ApiClient } from "./client";
import type {
  ReminderResult,
  TeamWeek,
  Timesheet,
  TimesheetDetail,
  TimesheetSubmission,
  WeekSelection,
} from "./generated/types.gen";
import {
  reminderResultSchema,
  teamWeekSchema,
  timesheetDetailSchema,
  timesheetSchema,
  timesheetSubmissionSchema,
} from "./generated/zod.gen";

export function getTimesheet(api: ApiClient, id: string): Promise<TimesheetDetail> {
  return api.get(`/timesheets/${id}`, timesheetDetailSchema);
}

export function submitWeek(api: ApiClient, week: WeekSelection): Promise<TimesheetSubmission> {
  return api.post("/timesheets/submit", timesheetSubmissionSchema, week, REPEATABLE);
}

export function discardWeekDrafts(api: ApiClient, week: WeekSelection): Promise<void> {
  return api.post("/timesheets/discard-drafts", noContentSchema, week, REPEATABLE);
}

export function withdrawTimesheet(api: ApiClient, id: string): Promise<Timesheet> {
  return api.post(`/timesheets/${id}/withdraw`, timesheetSchema, undefined, REPEATABLE);
}

export function getTeamWeek(api: ApiClient, weekStart: string): Promise<TeamWeek> {
  return api.get(`/team-weeks/${weekStart}`, teamWeekSchema);
}

export function sendWeekReminders(
  api: ApiClient,
  weekStart: string,
  userIds: string[],
): Promise<ReminderResult> {
  return api.post(`/team-weeks/${weekStart}/remind`, reminderResultSchema, { userIds }, REPEATABLE);
}
