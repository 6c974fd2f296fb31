import NetInfo from '@react-native-community/netinfo';
import type { Connectivity, Unsubscribe } from 'src/types';

// An unknown state counts as connected, so that a request is at least attempted.
// isInternetReachable is of no use: without the probe it is always false on iOS.
function subscribeToConnection(
  listener: (isConnected: boolean) => void,
): Unsubscribe {
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a third-party host. `configure` drops listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isCurrentlyConnected = true;
  subscribeToConnection(isConnected => {
    isCurrentlyConnected = isConnected;
  });

  return {
    isConnected: () => isCurrentlyConnected,
    subscribe: subscribeToConnection,
  };
}
