import { duration } from '@baton/design';
import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

export type FocusTarget = RefObject<HostInstance | null>;

/**
 * Moves the screen reader's focus to `target` after a sheet's transition, unless it has unmounted.
 * Returns a function that cancels the move.
 */
export function scheduleFocus(target: FocusTarget): () => void {
  const timer = setTimeout(() => {
    if (target.current) {
      AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
    }
  }, duration.slow);
  return () => clearTimeout(timer);
}
