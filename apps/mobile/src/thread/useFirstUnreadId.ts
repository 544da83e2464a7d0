import type { Message } from '@baton/contracts';
import { useMemo, useState } from 'react';

import { getCreationKey } from '../rules/sortKey';
import { useSession } from '../session/sessionContext';
import { selectTable } from '../state/tables';

/** Returns the oldest message that was unread when the thread opened. `messages` is newest first. */
export function useFirstUnreadId(conversationId: string, messages: Message[]): string | undefined {
  const { store } = useSession();
  // Opening the thread clears unread_count, so this keeps the row as it was before.
  const [conversation] = useState(() =>
    selectTable(store.getState(), 'conversations').get(conversationId)
  );

  return useMemo(() => {
    const lastUnreadTime = conversation?.last_customer_message_at;
    if (!lastUnreadTime || conversation.unread_count === 0) {
      return undefined;
    }
    const receivedBeforeOpening = messages.filter(
      message => message.direction === 'inbound' && getCreationKey(message) < lastUnreadTime
    );
    return receivedBeforeOpening[conversation.unread_count - 1]?.id;
  }, [conversation, messages]);
}
