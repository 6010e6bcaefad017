import { useCurrentWeekStart } from "./use-clock";
import { useCustomAttributes } from "./use-custom-attributes";
import { useExpenseUsage } from "./use-expenses";
import { useFavorites } from "./use-favorites";
import { useLatestFxRates } from "./use-fx-rates";
import { useHomeQuery } from "./use-home";
import { useLookups } from "./use-lookups";
import { useProjectOptions } from "./use-projects";
import { useTaskStatuses } from "./use-task-statuses";
import { useTaskOptionsQuery } from "./use-tasks";
import { useWeekQuery } from "./use-time-entries";

/** Keeps what Home and the forms read fetched, so that they work in airplane mode without a first visit. */
export function useOfflinePrefetch(): void {
  useHomeQuery();
  useWeekQuery(useCurrentWeekStart());
  useProjectOptions();
  useTaskOptionsQuery();
  useTaskStatuses();
  useLookups();
  useCustomAttributes();
  useLatestFxRates();
  useExpenseUsage();
  useFavorites();
}
