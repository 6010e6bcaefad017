import { QueryClientProvider } from "@tanstack/react-query";
import type { AxiosAdapter } from "axios";
import { createStore, Provider as StoreProvider } from "jotai";
import { useEffect, useState, type ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { SessionManagerContext } from "@/hooks/use-session-manager";
import { trackConnectivity } from "@/sync/connectivity";
import type { OpenSocket } from "@/sync/live-updates";
import { createQueryClient } from "@/sync/query-client";
import { createSessionManager } from "@/sync/session-manager";

import { BackgroundQueries } from "./background-queries";

interface SyncProviderProps {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  openSocket?: OpenSocket;
  children: ReactNode;
}

function openWebSocket(url: string): WebSocket {
  return new WebSocket(url);
}

/** Provides the session, the API client, the query cache and the atoms. */
export function SyncProvider({
  apiUrl,
  httpAdapter,
  openSocket = openWebSocket,
  children,
}: SyncProviderProps): ReactNode {
  const adapters = useAdapters();
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  const [sessionManager] = useState(() =>
    createSessionManager({ adapters, apiUrl, store, queryClient, httpAdapter, openSocket }),
  );

  useEffect(() => {
    const controller = new AbortController();
    void trackConnectivity(adapters.network, controller.signal).then(() => {
      if (!controller.signal.aborted) return sessionManager.restoreSession();
    });
    return () => {
      controller.abort();
      sessionManager.stopSync();
    };
  }, [adapters.network, sessionManager]);

  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <SessionManagerContext value={sessionManager}>
          <BackgroundQueries />
          {children}
        </SessionManagerContext>
      </QueryClientProvider>
    </StoreProvider>
  );
}
