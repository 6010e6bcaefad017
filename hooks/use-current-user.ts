import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";

import type { Action, CurrentUser, Entity } from "@/api/generated/types.gen";
import { getActions } from "@/libs/permissions";
import { sessionAtom } from "@/state/session";

/** For screens behind the session guard. */
export function useCurrentUser(): CurrentUser {
  const session = useAtomValue(sessionAtom);
  const sessionUser = session.status === "authorized" ? session.currentUser : null;
  // A screen can render once more after sign-out, before the router removes it.
  const [initialUser] = useState(sessionUser);
  const currentUser = sessionUser ?? initialUser;
  if (currentUser === null) throw new Error("useCurrentUser requires an authorized session.");
  return currentUser;
}

export function useCan(): (entity: Entity, action: Action) => boolean {
  const { permissions } = useCurrentUser();
  return useCallback(
    (entity, action) => getActions(permissions, entity).includes(action),
    [permissions],
  );
}

/** Returns whether the user sees other people's time or expenses, as the server decides it. */
export function useCanViewTeamEntries(): (entity: Entity) => boolean {
  const can = useCan();
  return (entity) =>
    (entity === "time" || entity === "expense") &&
    (can(entity, "approve") || can("report", "view"));
}
