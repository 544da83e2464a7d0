import { useEffect } from 'react';

import { useDevice } from '../native/device';
import { usePushService } from './pushContext';

/** While `isVisible`, removes the conversation's notification and shows no new one. */
export function useSuppressNotification(conversationId: string, isVisible: boolean): void {
  const { push } = useDevice();
  const { store } = usePushService();
  useEffect(() => {
    if (!isVisible) {
      return;
    }
    store.setState({ visibleConversationId: conversationId });
    void push.cancelNotifications(target => target.conversationId === conversationId);
    return () => store.setState({ visibleConversationId: null });
  }, [push, store, conversationId, isVisible]);
}
