import type { ReactNode } from "react";

import { useAccountSync } from "@/hooks/use-account-sync";
import { useOfflinePrefetch } from "@/hooks/use-offline-prefetch";
import { useSession } from "@/hooks/use-session";

/** Keeps data current that no visible screen may be asking for. */
export function BackgroundQueries(): ReactNode {
  const session = useSession();
  return session.status === "authorized" && <UserQueries key={session.currentUser.user.id} />;
}

function UserQueries(): null {
  useAccountSync();
  useOfflinePrefetch();
  return null;
}
