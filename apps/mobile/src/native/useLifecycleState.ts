import { useSyncExternalStore } from 'react';

import { useDevice } from './device';
import type { LifecycleState } from './lifecycle';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
