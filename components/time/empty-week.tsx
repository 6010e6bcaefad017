import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui";
import { useCan, useCanViewTeamEntries } from "@/hooks/use-current-user";

type EmptyWeekProps = { weekStart: string; isCurrentWeek: boolean; onAddTime: () => void };

export function EmptyWeek({ weekStart, isCurrentWeek, onAddTime }: EmptyWeekProps): ReactNode {
  const canAdd = useCan()("time", "add");
  const canViewTeamTime = useCanViewTeamEntries()("time");

  if (canAdd) {
    return (
      <EmptyState
        icon="clock"
        title={isCurrentWeek ? "No time yet this week" : "No time in this week"}
        message="Start a timer, or type what you worked."
        action={{ label: "Log time", onPress: onAddTime }}
      />
    );
  }
  const openTeamWeek = (): void => router.push({ pathname: "/team-week", params: { weekStart } });
  return (
    <EmptyState
      icon="clock"
      title="No time of your own"
      message="Your role doesn't log time."
      action={canViewTeamTime ? { label: "See the team's week", onPress: openTeamWeek } : undefined}
    />
  );
}
