import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import type { NetworkAdapter } from "@/adapters/device-types";

/** Reports the connection and the foreground state to TanStack Query, which the queues observe too. */
export async function trackConnectivity(
  network: NetworkAdapter,
  signal: AbortSignal,
): Promise<void> {
  const unsubscribe = network.subscribe((isConnected) => onlineManager.setOnline(isConnected));
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state !== "background");
    // A change that happens while the app is suspended is not delivered.
    if (state === "active") void readConnection(network);
  });
  signal.addEventListener("abort", () => {
    unsubscribe();
    appStateSubscription.remove();
  });
  await readConnection(network);
}

async function readConnection(network: NetworkAdapter): Promise<void> {
  onlineManager.setOnline(await network.isConnected());
}
