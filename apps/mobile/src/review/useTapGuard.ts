import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '../session/useIsScreenVisible';

// Twice the platforms' double-tap timeout, and less than it takes to read a reply.
export const TAP_GUARD_MS = 600;

/** Returns true until the content that `contentKey` identifies has been visible for TAP_GUARD_MS. */
export function useTapGuard(contentKey: string): boolean {
  const isVisible = useIsScreenVisible();
  const [enabledKey, setEnabledKey] = useState<string>();

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const timer = setTimeout(() => setEnabledKey(contentKey), TAP_GUARD_MS);
    return () => {
      clearTimeout(timer);
      setEnabledKey(undefined);
    };
  }, [contentKey, isVisible]);

  return enabledKey !== contentKey;
}
