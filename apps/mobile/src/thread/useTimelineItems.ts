import type { Draft, Message } from '@baton/contracts';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { defineNoteList } from '../notes/noteLists';
import { useOrganizationState, useSession } from '../session/sessionContext';
import type { PagedList } from '../session/usePagedList';
import { defineModeChangeList } from './threadLists';
import { buildTimelineItems, type TimelineItem } from './timelineItems';
import { useRowsSinceOldestMessage } from './useRowsSinceOldestMessage';
import type { TimelineAnchor } from './useTimelineScroll';

export interface TimelineSource {
  conversationId: string;
  messages: PagedList<Message>;
  draft: Draft | undefined;
  firstUnreadId?: string;
  anchor?: TimelineAnchor;
}

/** Omits items outside the range of `messages`, since the messages around them are missing. */
export function useTimelineItems(source: TimelineSource): TimelineItem[] {
  const { conversationId, messages, draft, firstUnreadId, anchor } = source;
  const modeChanges = useRowsSinceOldestMessage(
    useMemo(() => defineModeChangeList(conversationId), [conversationId]),
    messages
  );
  const notes = useRowsSinceOldestMessage(
    useMemo(() => defineNoteList('conversation_id', conversationId), [conversationId]),
    messages
  );
  const unsentEntries = useOrganizationState(
    useShallow(state => state.outbox.filter(entry => entry.conversationId === conversationId))
  );
  const memberId = useSession().membership.id;
  const { rows, hasMore } = messages;
  const lastItemKey = anchor?.newerMessages.hasMore ? rows[0]?.id : undefined;

  return useMemo(() => {
    const items = buildTimelineItems({
      messages: rows,
      modeChanges,
      notes,
      unsentEntries,
      memberId,
      draft,
      firstUnreadId,
    });
    // FlashList anchors its scroll offset to the first visible item. An older page can remove the
    // leading day separator, and without that anchor the list would jump to its top and stop loading.
    const startIndex = hasMore ? 1 : 0;
    const endIndex = lastItemKey
      ? items.findIndex(item => item.key === lastItemKey) + 1
      : items.length;
    return items.slice(startIndex, endIndex);
  }, [
    rows,
    hasMore,
    modeChanges,
    notes,
    unsentEntries,
    memberId,
    draft,
    firstUnreadId,
    lastItemKey,
  ]);
}
