import { router } from "expo-router";

import type { EntryScope } from "@/api/generated/types.gen";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { DateRange } from "@/libs/date-range";

export type EntryFilter = Partial<DateRange> & {
  title?: string;
  projectId?: string;
  userId?: string;
  branchId?: string;
  typeId?: string;
  billable?: "true" | "false";
};

export type OpenEntries = (filter?: EntryFilter) => void;

const LIST_ROUTES = {
  spend: { pathname: "/expense-list", params: {} },
  hours: { pathname: "/time-entries", params: { kind: "business" } },
};

export type Metric = keyof typeof LIST_ROUTES;

/** Returns a function that opens the list of exactly the entries behind a figure. */
export function useOpenEntries(
  metric: Metric,
  scope: EntryScope | undefined,
  range: DateRange,
): OpenEntries {
  const { user } = useCurrentUser();
  const { pathname, params } = LIST_ROUTES[metric];
  const owner = scope === "own" ? { userId: user.id } : {};
  return (filter) =>
    router.push({
      pathname,
      params: { ...params, state: "submitted,approved", ...range, ...owner, ...filter },
    });
}
