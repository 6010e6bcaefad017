import type { ReactNode } from "react";

import type { UserDetail } from "@/api/generated/types.gen";
import { Button, useConfirmedAction } from "@/components/ui";
import { useSetUserActive } from "@/hooks/use-users";

export function ActivationButton({ user }: { user: UserDetail }): ReactNode {
  const setUserActive = useSetUserActive(user.id);
  const runConfirmed = useConfirmedAction();
  const label = user.active ? "Deactivate" : "Reactivate";

  const confirmChange = (): Promise<boolean> =>
    runConfirmed({
      title: `${label} ${user.displayName}?`,
      message: user.active
        ? "They are signed out at once and can't sign in again. Their entries stay."
        : "They can sign in again with their password.",
      confirmLabel: label,
      destructive: user.active,
      run: () => setUserActive.mutateAsync(!user.active),
      successMessage: `${user.displayName} ${user.active ? "deactivated" : "reactivated"}`,
    });

  return (
    <Button
      variant={user.active ? "danger" : "tinted"}
      label={label}
      loading={setUserActive.isPending}
      onPress={confirmChange}
    />
  );
}
