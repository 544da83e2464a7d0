import { useIsFocused } from '@react-navigation/native';

import { useLifecycleState } from '../native/useLifecycleState';
import { useLockStatus } from './accountContext';

/** Whether the member can see the calling screen right now. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isUnlocked = useLockStatus() === 'unlocked';
  return useLifecycleState() === 'active' && isFocused && isUnlocked;
}
