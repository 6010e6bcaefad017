import type { ApiClient } from "@/api/client";

import { useSessionManager } from "./use-session-manager";

export function useApiClient(): ApiClient {
  return useSessionManager().api;
}
