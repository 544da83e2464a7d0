import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../ui/useRequiredContext';
import type { PushService, PushState } from './pushService';

export const PushContext = createContext<PushService | null>(null);

export function usePushService(): PushService {
  return useRequiredContext(PushContext, 'PushContext');
}

export function usePushState<Value>(selector: (state: PushState) => Value): Value {
  return useStore(usePushService().store, selector);
}

export function useIsPermissionDenied(): boolean {
  return usePushState(state => state.hasPermission === false && !state.isRequestingPermission);
}
