import type { Conversation } from '@baton/contracts';
import { useCallback } from 'react';

import { markConversationRead } from '../api/conversations';
import { useSession } from '../session/sessionContext';
import { useIsScreenVisible } from '../session/useIsScreenVisible';
import { useLoader } from '../session/useLoader';
import { mergeRows } from '../state/store';

/** Clears the team's unread count while the thread is visible. */
export function useMarkRead(conversation: Conversation): void {
  const { api, store } = useSession();
  // It depends on the whole row, so a message that arrives during the request causes another.
  const markRead = useCallback(async () => {
    mergeRows(store, 'conversations', [await markConversationRead(api, conversation.id)]);
  }, [api, store, conversation]);

  useLoader(markRead, useIsScreenVisible() && conversation.unread_count > 0);
}
