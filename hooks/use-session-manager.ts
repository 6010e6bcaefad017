import { createContext, use } from "react";

import type { SessionManager } from "@/sync/session-manager";

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (sessionManager === null) throw new Error("useSessionManager requires a SyncProvider.");
  return sessionManager;
}
