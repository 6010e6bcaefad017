import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { useCurrentWeekStart } from "@/hooks/use-clock";
import { useCurrentUser } from "@/hooks/use-current-user";
import { getWeekStart } from "@/libs/calendar";

interface SelectedWeek {
  weekStart: string;
  isCurrentWeek: boolean;
  selectWeek: (weekStart: string) => void;
  selectCurrentWeek: () => void;
}

/** The week that holds the route's `weekStart` parameter, or else the current one. */
export function useSelectedWeek(): SelectedWeek {
  const { weekStartDay } = useCurrentUser().organization;
  const currentWeekStart = useCurrentWeekStart();
  const date = z.iso.date().safeParse(useLocalSearchParams().weekStart).data;
  const weekStart = date ? getWeekStart(date, weekStartDay) : currentWeekStart;

  // Without the parameter, the screen moves on to the next week when that week begins.
  const selectWeek = (selected: string): void =>
    router.setParams({ weekStart: selected === currentWeekStart ? undefined : selected });

  return {
    weekStart,
    isCurrentWeek: weekStart === currentWeekStart,
    selectWeek,
    selectCurrentWeek: () => selectWeek(currentWeekStart),
  };
}
