import type { Draft } from '@baton/contracts';
import { useEffect, useState } from 'react';

import { useOrganizationState, useSession, useStoredRow } from '../session/sessionContext';
import { useIsScreenVisible } from '../session/useIsScreenVisible';
import type { PagedList } from '../session/usePagedList';
import { selectComposer } from '../state/composers';
import type { QueueItem } from './useReviewQueue';

const PREFETCH_ITEM_COUNT = 5;

export interface ReviewCursor extends QueueItem {
  /** The conversation's draft in the queue. It differs from `draft` after a live change. */
  queuedDraft: Draft | undefined;
  /** The conversation's index in the queue, or -1. */
  index: number;
  isEditing: boolean;
  canSkip: boolean;
  skipItem: () => void;
  /** Moves to `queuedDraft`, or to the next conversation without one. */
  advanceCursor: () => void;
}

/**
 * Selects the draft on screen. While the screen is visible, only the member's own action moves the
 * cursor, so that an event cannot substitute another draft just before a tap.
 */
export function useReviewCursor(queue: PagedList<QueueItem>): ReviewCursor | undefined {
  const { hasMore, loadMore } = queue;
  // Cached rows may lack the longest wait, and the cursor would stay on whichever it took first.
  const rows = queue.isLoaded || queue.error ? queue.rows : [];
  const memberId = useSession().membership.id;
  const isVisible = useIsScreenVisible();
  const [draftId, setDraftId] = useState<string>();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const draft = useStoredRow('drafts', draftId ?? null);
  const conversation = useStoredRow('conversations', draft?.conversation_id ?? null);
  const isEditing = useOrganizationState(
    state =>
      conversation?.status === 'open' &&
      conversation.mode !== 'human' &&
      selectComposer(state, conversation.id).editedDraftId !== null
  );

  const index = rows.findIndex(item => item.conversation.id === conversation?.id);
  const queuedDraft = rows[index]?.draft;
  const otherItems = rows.filter(item => item.draft !== queuedDraft);
  const unskippedItems = otherItems.filter(item => !skippedIds.includes(item.conversation.id));
  const nextDraftId = (unskippedItems[0] ?? otherItems[0])?.draft.id;
  const targetDraftId = queuedDraft?.id ?? nextDraftId;

  const isPageNeeded = hasMore && unskippedItems.length < PREFETCH_ITEM_COUNT;
  useEffect(() => {
    if (isPageNeeded) {
      loadMore();
    }
  }, [isPageNeeded, loadMore]);

  // An edit is sent against the conversation's newest draft, so the cursor follows that one.
  const isPinned = isEditing
    ? !queuedDraft
    : isVisible && !!conversation && draft?.reviewed_by !== memberId;
  if (!isPinned && draftId !== targetDraftId) {
    setDraftId(targetDraftId);
  }

  if (!draft || !conversation) {
    return undefined;
  }
  return {
    conversation,
    draft,
    queuedDraft,
    index,
    isEditing,
    canSkip: nextDraftId !== undefined,
    skipItem() {
      setSkippedIds(unskippedItems.length > 0 ? [...skippedIds, conversation.id] : []);
      setDraftId(nextDraftId);
    },
    advanceCursor: () => setDraftId(targetDraftId),
  };
}
