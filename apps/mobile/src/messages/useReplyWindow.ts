import type { Conversation } from '@baton/contracts';

import { useDevice } from '../native/device';
import { useNow } from '../native/useNow';
import { getReplyWindow, type ReplyWindow } from '../rules/replyWindow';

export function useReplyWindow(conversation: Conversation | undefined): ReplyWindow {
  const { clock } = useDevice();
  // Only for the re-render: its value can be a minute older than the customer's last message.
  useNow('minute');
  return getReplyWindow(conversation?.reply_window_expires_at ?? null, clock.getNow());
}

export function useIsWindowClosed(conversation: Conversation | undefined): boolean {
  return useReplyWindow(conversation).status === 'closed';
}
