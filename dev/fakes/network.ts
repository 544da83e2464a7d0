import type { NetworkMonitor } from '@baton/mobile/src/native/network';

import { createObservable, type Observable } from './observable';
import type { FakeDisk } from './storage';

const AIRPLANE_MODE_KEY = 'system:airplaneMode';

export interface FakeNetwork extends NetworkMonitor {
  /** Stored on `disk`, so that the app can restart without a network. */
  airplaneMode: Observable<boolean>;
  hasNetwork: () => boolean;
  setHasNetwork: (hasNetwork: boolean) => void;
}

export function createFakeNetwork(disk: FakeDisk): FakeNetwork {
  const airplaneMode = createObservable(disk[AIRPLANE_MODE_KEY] === 'true');
  airplaneMode.subscribe(isOn => (disk[AIRPLANE_MODE_KEY] = String(isOn)));
  return {
    airplaneMode,
    hasNetwork: () => !airplaneMode.getState(),
    setHasNetwork: hasNetwork => airplaneMode.setState(!hasNetwork),
    subscribe(listener) {
      listener(!airplaneMode.getState());
      return airplaneMode.subscribe(isOn => listener(!isOn));
    },
  };
}
