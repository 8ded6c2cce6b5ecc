import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/** Which connection leads to the internet, if any does. */
function routeOf(state: NetworkState): NetworkState["type"] | null {
  return state.isInternetReachable ? state.type : null;
}

export async function isOnline(): Promise<boolean> {
  return routeOf(await getNetworkStateAsync()) !== null;
}

/** Calls `listener` when the device comes online or moves to another connection. */
export function onConnection(listener: () => void): void {
  let last: NetworkState["type"] | null = null;
  // Android repeats the state whenever the signal's strength changes.
  addNetworkStateListener((state) => {
    const route = routeOf(state);
    if (route !== null && route !== last) listener();
    last = route;
  });
}
