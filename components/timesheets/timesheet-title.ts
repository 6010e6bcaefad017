import type { Timesheet } from "@/api/generated/types.gen";

export function getTimesheetTitle({ isFollowUp }: Timesheet): string {
  return isFollowUp ? "Follow-up timesheet" : "Timesheet";
}
