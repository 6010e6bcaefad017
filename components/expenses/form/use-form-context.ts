import type { QueryState } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useExpenseUsage } from "@/hooks/use-expenses";
import { useLookupsQuery } from "@/hooks/use-lookups";
import { useProjectOptionsQuery } from "@/hooks/use-projects";

import type { ExpenseFormContext } from "./form-context";

/** Combines the form's queries into one. The form also opens when its usage cannot be loaded. */
export function useExpenseFormContext(): QueryState<ExpenseFormContext> {
  const currentUser = useCurrentUser();
  const lookupsQuery = useLookupsQuery();
  const projectsQuery = useProjectOptionsQuery();
  const { usage, isLoading: isUsageLoading } = useExpenseUsage();
  const { data: lookups } = lookupsQuery;
  const { data: projects } = projectsQuery;
  return {
    data:
      lookups && projects && !isUsageLoading
        ? { currentUser, lookups, projects, usage }
        : undefined,
    error: lookupsQuery.error ?? projectsQuery.error,
    isPaused: lookupsQuery.isPaused || projectsQuery.isPaused,
    refetch: () => Promise.all([lookupsQuery.refetch(), projectsQuery.refetch()]),
  };
}
