import { useCurrentWeekStart } from "./use-clock";
import { useCustomAttributesQuery } from "./use-custom-attributes";
import { useExpenseUsage } from "./use-expenses";
import { useFavoritesQuery } from "./use-favorites";
import { useLatestFxRatesQuery } from "./use-fx-rates";
import { useHomeQuery } from "./use-home";
import { useLookupsQuery } from "./use-lookups";
import { useProjectOptionsQuery } from "./use-projects";
import { useTaskStatusesQuery } from "./use-task-statuses";
import { useTaskOptionsQuery } from "./use-tasks";
import { useWeekQuery } from "./use-time-entries";

/** Keeps what Home and the forms read fetched, so that they work in airplane mode without a first visit. */
export function useOfflinePrefetch(): void {
  useHomeQuery();
  useWeekQuery(useCurrentWeekStart());
  useProjectOptionsQuery();
  useTaskOptionsQuery();
  useTaskStatusesQuery();
  useLookupsQuery();
  useCustomAttributesQuery();
  useLatestFxRatesQuery();
  useExpenseUsage();
  useFavoritesQuery();
}
