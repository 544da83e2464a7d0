import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../ui/useRequiredContext';
import type { Account, AccountState } from './account';
import type { LockStatus } from './appLock';
import type { PreferenceValues } from './preferences';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAccount().store, selector);
}

export function usePreference<Name extends keyof PreferenceValues>(
  name: Name
): PreferenceValues[Name] {
  return useStore(useAccount().preferences.store, values => values[name]);
}

export function useLockStatus(): LockStatus {
  return useStore(useAccount().lock.store, state => state.status);
}
