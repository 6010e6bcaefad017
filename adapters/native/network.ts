import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkAdapter } from "../device-types";

// `isInternetReachable` is false on a LAN without internet, where the server can still be reached.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkAdapter = {
  async isConnected() {
    return hasConnection(await getNetworkStateAsync());
  },

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
