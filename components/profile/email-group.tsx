import type { ReactNode } from "react";

import { IconTile, RowGroup, SwitchRow, useOutcome } from "@/components/ui";
import { useUpdateProfile } from "@/hooks/use-account";
import { useCurrentUser } from "@/hooks/use-current-user";

export function EmailGroup(): ReactNode {
  const currentUser = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateProfile();
  const { showError } = useOutcome();
  // A switch shows the requested value at once, and returns if the server refuses it.
  const { dailyDigestEnabled, weeklyReminderEnabled } = {
    ...currentUser,
    ...(isPending && variables),
  };

  return (
    <RowGroup title="Emails">
      <SwitchRow
        title="Daily summary"
        subtitle="Only when there's approval news"
        leading={<IconTile filled icon="mail" accent="orange" />}
        value={dailyDigestEnabled}
        disabled={isPending}
        onValueChange={(value) => mutate({ dailyDigestEnabled: value }, { onError: showError })}
      />
      <SwitchRow
        title="Weekly reminder"
        subtitle="When you have unsubmitted time"
        leading={<IconTile filled icon="bell" accent="pink" />}
        value={weeklyReminderEnabled}
        disabled={isPending}
        onValueChange={(value) => mutate({ weeklyReminderEnabled: value }, { onError: showError })}
      />
    </RowGroup>
  );
}
