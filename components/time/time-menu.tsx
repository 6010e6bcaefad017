import { router } from "expo-router";
import type { ReactNode } from "react";

import { RowMenu } from "@/components/ui";
import { useCan, useCanViewTeamEntries, useCurrentUser } from "@/hooks/use-current-user";

export function TimeMenu({ weekStart }: { weekStart: string }): ReactNode {
  const can = useCan();
  const canViewTeamTime = useCanViewTeamEntries()("time");
  const userId = useCurrentUser().user.id;
  return (
    <RowMenu
      prominent
      label="More time options"
      actions={[
        canViewTeamTime && {
          label: "Team week",
          onPress: () => router.push({ pathname: "/team-week", params: { weekStart } }),
        },
        {
          label: "All entries",
          onPress: () => router.push({ pathname: "/time-entries", params: { userId } }),
        },
        can("task", "view") && { label: "Tasks", onPress: () => router.push("/tasks") },
        can("time", "add") && { label: "Favorites", onPress: () => router.push("/favorites") },
      ]}
    />
  );
}
