import type { Message } from '@baton/contracts';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { PagedList } from '../session/usePagedList';
import { useIsScreenVisible } from './useMarkRead';

/** Has the screen reader speak each customer message that arrives in the visible thread. */
export function useMessageAnnouncement({ rows, isLoaded }: PagedList<Message>): void {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const newest = isLoaded ? rows[0] : undefined;
  const previousId = useRef(newest?.id);

  useEffect(() => {
    const isArrival = previousId.current !== undefined && previousId.current !== newest?.id;
    previousId.current = newest?.id;
    if (isArrival && isVisible && newest?.direction === 'inbound') {
      AccessibilityInfo.announceForAccessibility(
        t('thread.timeline.announcement', { text: newest.body })
      );
    }
  }, [newest, isVisible, t]);
}
