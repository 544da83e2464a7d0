import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import { appLifecycle } from './lifecycle';

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe: (listener: (hasNetwork: boolean) => void) => () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library probes a Google host. Our own requests show if the server is reachable.
  configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change in the background, which would leave the outbox waiting.
  appLifecycle.subscribe(state => {
    if (state === 'active') {
      void refresh();
    }
  });
  return {
    subscribe: listener => addEventListener(state => listener(state.isConnected !== false)),
  };
}
