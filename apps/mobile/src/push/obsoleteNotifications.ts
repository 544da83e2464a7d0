import type { Conversation, Notification } from '@baton/contracts';

import type { OrganizationState } from '../state/store';
import { selectTable } from '../state/tables';

/**
 * Returns the ids of conversations whose notification lost its reason between `previous` and
 * `state`. One state alone cannot tell, because a notification can arrive before its event.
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
      return previousRow && row && hasReason(previousRow, kind) && !hasReason(row, kind);
    })
    .map(([id]) => id);
}

function hasReason(conversation: Conversation, kind: Notification['kind']): boolean {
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
