import type { ReactNode } from "react";

import { NoPermissionSheet, NoPermissionState, Screen } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";

type AdministratorOnlyProps = { title: string; isSheet?: boolean; children: ReactNode };

/** Covers a deep link, and a user who loses the Administrator role while the screen is open. */
export function AdministratorOnly({ title, isSheet, children }: AdministratorOnlyProps): ReactNode {
  if (useCurrentUser().isAdministrator) return children;
  return isSheet ? (
    <NoPermissionSheet title={title} />
  ) : (
    <Screen title={title} backLabel="Back">
      <NoPermissionState />
    </Screen>
  );
}
