import { createStore, type StoreApi } from 'zustand';

import type { Device } from '../native/device';
import type { LifecycleState } from '../native/lifecycle';
import type { Preferences } from './preferences';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** `covered` hides the content without asking: during start-up, and outside the foreground. */
export type LockStatus = 'unlocked' | 'covered' | 'locked';

export interface AppLock {
  store: StoreApi<{ status: LockStatus }>;
  /** Unlocks. Sign-in by code does not call it, because e-mail is readable on the same phone. */
  recordVerification: () => void;
  waitUntilUnlocked: () => Promise<void>;
}

interface AppLockOptions {
  device: Device;
  preferences: Preferences;
  accountStore: Pick<
    StoreApi<{ isRestoring: boolean; credentials: object | null }>,
    'getState' | 'subscribe'
  >;
}

export function createAppLock({ device, preferences, accountStore }: AppLockOptions): AppLock {
  const store = createStore<{ status: LockStatus }>(() => ({ status: 'covered' }));
  let isVerified = false;
  let backgroundedAtMs: number | null = null;

  accountStore.subscribe(updateStatus);
  preferences.store.subscribe(updateStatus);
  device.lifecycle.subscribe(handleLifecycleChange);

  function computeStatus(): LockStatus {
    const { isRestoring, credentials } = accountStore.getState();
    if (isRestoring) {
      return 'covered';
    }
    if (!credentials || !preferences.store.getState().isLockEnabled) {
      return 'unlocked';
    }
    if (!isVerified) {
      return 'locked';
    }
    return device.lifecycle.getState() === 'active' ? 'unlocked' : 'covered';
  }

  function updateStatus(): void {
    store.setState({ status: computeStatus() });
  }

  /** `inactive` starts no timeout, because iOS also reports it below our own system prompts. */
  function handleLifecycleChange(state: LifecycleState): void {
    const nowMs = device.clock.getNow().toMillis();
    if (state === 'background') {
      backgroundedAtMs ??= nowMs;
    } else if (state === 'active' && backgroundedAtMs !== null) {
      const elapsedMs = nowMs - backgroundedAtMs;
      // A negative value means that the clock was set backwards.
      if (elapsedMs < 0 || elapsedMs > BACKGROUND_TIMEOUT_MS) {
        isVerified = false;
      }
      backgroundedAtMs = null;
    }
    updateStatus();
  }

  function recordVerification(): void {
    isVerified = true;
    // A prompt can succeed before the app is active again, so the timeout restarts here.
    backgroundedAtMs = null;
    handleLifecycleChange(device.lifecycle.getState());
  }

  function waitUntilUnlocked(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = store.subscribe(resolveIfUnlocked);
      resolveIfUnlocked();

      function resolveIfUnlocked(): void {
        if (store.getState().status === 'unlocked') {
          unsubscribe();
          resolve();
        }
      }
    });
  }

  return { store, recordVerification, waitUntilUnlocked };
}
