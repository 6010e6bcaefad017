import type { ReactNode } from "react";

import type { Timesheet } from "@/api/generated/types.gen";
import { Banner } from "@/components/ui";

export function getTimesheetTitle({ isFollowUp }: Timesheet): string {
  return isFollowUp ? "Follow-up timesheet" : "Timesheet";
}

/** Why a timesheet was denied or reopened. */
export function ReasonBanner({ timesheet }: { timesheet: Timesheet }): ReactNode {
  if (!timesheet.reason) return null;
  return timesheet.state === "denied" ? (
    <Banner tone="danger" message={`Denied: “${timesheet.reason}”`} />
  ) : (
    <Banner tone="warning" icon="rotate-ccw" message={`Reopened: “${timesheet.reason}”`} />
  );
}
