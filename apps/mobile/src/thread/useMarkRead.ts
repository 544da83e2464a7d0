import type { Conversation } from '@baton/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { markConversationRead } from '../api/conversations';
import { useLifecycleState } from '../native/useLifecycleState';
import { useLockStatus } from '../session/accountContext';
import { useSession } from '../session/sessionContext';
import { useLoader } from '../session/useLoader';
import { mergeRows } from '../state/store';

/** Whether the member can see the calling screen right now. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isUnlocked = useLockStatus() === 'unlocked';
  return useLifecycleState() === 'active' && isFocused && isUnlocked;
}

/** Clears the team's unread count while the thread is visible. */
export function useMarkRead(conversation: Conversation): void {
  const { api, store } = useSession();
  // It depends on the whole row, so a message that arrives during the request causes another.
  const markRead = useCallback(async () => {
    mergeRows(store, 'conversations', [await markConversationRead(api, conversation.id)]);
  }, [api, store, conversation]);

  useLoader(markRead, useIsScreenVisible() && conversation.unread_count > 0);
}
