import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '../rules/customerName';
import { useChangeAnnouncement } from '../session/useChangeAnnouncement';
import type { ReviewCursor } from './useReviewCursor';

/** Has the screen reader name each customer that the cursor moves to, or say that none is left. */
export function useCursorAnnouncement(cursor: ReviewCursor | undefined, isLoaded: boolean): void {
  const { t } = useTranslation();
  const conversation = cursor?.conversation;
  const text = conversation
    ? t('review.announcement', {
        name: formatCustomerName(conversation.customer_name, conversation.customer_phone, t),
      })
    : t('review.empty.title');
  useChangeAnnouncement({ key: conversation?.id ?? '', text }, isLoaded);
}
