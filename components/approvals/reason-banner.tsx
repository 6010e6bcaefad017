import type { ReactNode } from "react";

import type { Expense, Timesheet } from "@/api/generated/types.gen";
import { Banner } from "@/components/ui";

/** Why an expense or a timesheet was denied or reopened. */
export function ReasonBanner({
  item: { state, reason },
}: {
  item: Expense | Timesheet;
}): ReactNode {
  if (!reason) return null;
  return state === "denied" ? (
    <Banner tone="danger" message={`Denied: “${reason}”`} />
  ) : (
    <Banner tone="warning" icon="rotate-ccw" message={`Reopened: “${reason}”`} />
  );
}
