import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenVisible } from './useIsScreenVisible';

interface Announcement {
  key: string;
  text: string;
}

/**
 * Has the screen reader speak `announcement` when its key changes on the visible screen. The first
 * value after `isLoaded` is the screen's initial content, and is not spoken.
 */
export function useChangeAnnouncement(
  announcement: Announcement | undefined,
  isLoaded = true
): void {
  const isVisible = useIsScreenVisible();
  const { key, text } = announcement ?? {};
  const previous = useRef({ key, isLoaded });

  useEffect(() => {
    const hasChanged = previous.current.isLoaded && previous.current.key !== key;
    previous.current = { key, isLoaded };
    if (hasChanged && isLoaded && isVisible && text) {
      // Without `queue`, iOS interrupts the previous announcement.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [key, text, isLoaded, isVisible]);
}
