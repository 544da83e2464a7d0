import type { Conversation, Draft, Member } from '@baton/contracts';
import { useCallback, useMemo } from 'react';

import { fetchPendingDrafts } from '../api/drafts';
import { fetchReviewQueue } from '../api/reviewQueue';
import { canReviewDraft } from '../rules/permissions';
import { buildSortKey } from '../rules/sortKey';
import { fetchConsistently } from '../session/fetchConsistently';
import { useCurrentMember, useOrganizationState, useSession } from '../session/sessionContext';
import { useLoader } from '../session/useLoader';
import { type PagedList, usePagedList } from '../session/usePagedList';
import { mergeRows } from '../state/store';
import { buildRowChanges, selectTable } from '../state/tables';
import type { ListDefinition } from '../sync/lists';

export interface QueueItem {
  conversation: Conversation;
  draft: Draft;
}

/** Returns a live list of the drafts that the member may review, longest wait first. */
export function useReviewQueue(): PagedList<QueueItem> {
  const member = useCurrentMember();
  const list = usePagedList(useMemo(() => defineReviewList(member), [member]));
  const drafts = Array.from(useOrganizationState(state => selectTable(state, 'drafts')).values());
  const pendingDrafts = new Map(
    drafts.filter(draft => draft.state === 'pending').map(draft => [draft.conversation_id, draft])
  );
  const idsWithDraft = new Set(drafts.map(draft => draft.conversation_id));
  useMissingDraft(list.isLoaded ? list.rows.find(row => !idsWithDraft.has(row.id))?.id : undefined);

  const rows = list.rows.flatMap(conversation => {
    const draft = pendingDrafts.get(conversation.id);
    return draft ? [{ conversation, draft }] : [];
  });
  return { ...list, rows };
}

export function getWaitingSince(conversation: Conversation): string {
  return conversation.waiting_since ?? conversation.last_message_at;
}

/** A reassignment can add a conversation to an agent's queue, with no event for its draft. */
function useMissingDraft(conversationId: string | undefined): void {
  const session = useSession();
  const loadDraft = useCallback(async () => {
    if (conversationId) {
      const page = await fetchConsistently(session, api => fetchPendingDrafts(api, conversationId));
      mergeRows(session.store, 'drafts', page.rows);
    }
  }, [session, conversationId]);
  useLoader(loadDraft, conversationId !== undefined);
}

function defineReviewList(member: Member): ListDefinition<'conversations'> {
  return {
    key: `review_queue/${member.role}`,
    resource: 'conversations',
    async fetchPage(api, cursor) {
      const { rows: items, nextCursor } = await fetchReviewQueue(api, cursor);
      return {
        rows: items.map(item => item.conversation),
        nextCursor,
        relatedChanges: items.flatMap(({ draft, messages }) => [
          ...buildRowChanges('drafts', [draft]),
          ...buildRowChanges('messages', messages),
        ]),
      };
    },
    includesRow: row => row.has_pending_draft && canReviewDraft(member, row),
    getSortKey: row => buildSortKey(getWaitingSince(row), row.id),
    order: 'ascending',
  };
}
