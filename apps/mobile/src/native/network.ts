import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe: (listener: (hasNetwork: boolean) => void) => () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library probes a Google host. Our own requests show if the server is reachable.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => addEventListener(state => listener(state.isConnected !== false)),
  };
}
