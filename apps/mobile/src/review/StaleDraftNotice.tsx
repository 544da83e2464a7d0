import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName } from '../session/sessionContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import type { ReviewCursor } from './useReviewCursor';

/** Replaces a draft that left the queue while it was on screen. */
export function StaleDraftNotice({ cursor }: { cursor: ReviewCursor }): ReactNode {
  const { t } = useTranslation();
  const reason = useStaleReason(cursor);
  return (
    <>
      <Notice tone="accent" icon="information-outline" text={reason} />
      <Button
        variant="secondary"
        label={t(cursor.queuedDraft ? 'review.stale.showReplacement' : 'review.stale.continue')}
        onPress={cursor.advanceCursor}
      />
    </>
  );
}

function useStaleReason({ conversation, draft, queuedDraft }: ReviewCursor): string {
  const { t } = useTranslation();
  const name = useMemberName(draft.reviewed_by ?? conversation.assignee_id);
  if (queuedDraft) {
    return t('review.stale.replaced');
  }
  if (draft.reviewed_by) {
    return t('review.stale.reviewed', { name });
  }
  if (draft.state === 'pending') {
    return t('review.stale.reassigned', { name });
  }
  if (conversation.status === 'closed') {
    return t('review.stale.closed');
  }
  return t(conversation.mode === 'human' ? 'review.stale.human' : 'review.stale.expired');
}
