import { AppState, type AppStateStatus } from 'react-native';

/** iOS reports `inactive` in the app switcher and below a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
}

export const appLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(convertStatus(status))
    );
    return () => subscription.remove();
  },
};

function convertStatus(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}
