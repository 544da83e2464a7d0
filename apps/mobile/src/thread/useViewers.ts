import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '../rules/initials';
import { useOrganizationState, useSession, useStoredRow } from '../session/sessionContext';

/** Tells the team that the member is viewing the conversation, while `isVisible`. */
export function useReportViewing(conversationId: string, isVisible: boolean): void {
  const { socket, store } = useSession();
  // The server forgets a viewer with their socket, so each connection reports again.
  const isConnected = useOrganizationState(state => !state.isSocketLost);
  useEffect(() => {
    if (!isVisible || !isConnected) {
      return;
    }
    const payload = { conversation_id: conversationId };
    socket.emit('thread:open', payload);
    return () => {
      socket.emit('thread:close', payload);
      store.setState({ viewers: null });
    };
  }, [socket, store, conversationId, isVisible, isConnected]);
}

/** Returns a text such as "Dan is viewing", or null if no colleague has the thread open. */
export function useViewersText(conversationId: string): string | null {
  const { t } = useTranslation();
  const ownId = useSession().membership.id;
  const viewers = useOrganizationState(state => state.viewers);
  const memberIds = viewers?.conversation_id === conversationId ? viewers.member_ids : [];
  const [firstId = null, ...otherIds] = memberIds.filter(id => id !== ownId);
  const firstMember = useStoredRow('members', firstId);
  if (firstId === null) {
    return null;
  }
  const name = firstMember ? getFirstName(firstMember.display_name) : t('common.unknownMember');
  return otherIds.length === 0
    ? t('thread.header.viewing', { name })
    : t('thread.header.viewingWithOthers', { name, count: otherIds.length });
}
