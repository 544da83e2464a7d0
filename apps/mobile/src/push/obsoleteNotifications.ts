import type { Conversation, Notification } from '@baton/contracts';

import type { OrganizationState } from '../state/store';
import { selectTable } from '../state/tables';

/**
 * Returns the ids of notified conversations that require action in `previous` but not in `state`.
 * One state alone cannot tell, because a notification can arrive before its event.
 */
export function listObsoleteSubjectIds(
  kindBySubjectId: ReadonlyMap<string, Notification['kind']>,
  state: OrganizationState,
  previous: OrganizationState
): string[] {
  return Array.from(kindBySubjectId)
    .filter(([id, kind]) => {
      const previousRow = selectTable(previous, 'conversations').get(id);
      const row = selectTable(state, 'conversations').get(id);
      return previousRow && row && requiresAction(previousRow, kind) && !requiresAction(row, kind);
    })
    .map(([id]) => id);
}

function requiresAction(conversation: Conversation, kind: Notification['kind']): boolean {
  if (conversation.status === 'closed') {
    return false;
  }
  switch (kind) {
    case 'message':
      return conversation.waiting_since !== null;
    case 'draft':
      return conversation.has_pending_draft;
    case 'handoff':
      return conversation.handoff_reason !== null;
    default:
      return true;
  }
}
