import type { NetworkMonitor } from '@baton/mobile/src/native/network';

import { createObservable } from './observable';

export interface FakeNetwork extends NetworkMonitor {
  hasNetwork: () => boolean;
  setHasNetwork: (hasNetwork: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const state = createObservable(true);
  return {
    hasNetwork: state.getState,
    setHasNetwork: state.setState,
    subscribe(listener) {
      listener(state.getState());
      return state.subscribe(listener);
    },
  };
}
