import type { Conversation } from '@baton/contracts';

import { useNow } from '../native/useNow';
import { getReplyWindow, type ReplyWindow } from '../rules/replyWindow';

export function useReplyWindow(conversation: Conversation | undefined): ReplyWindow {
  return getReplyWindow(conversation?.reply_window_expires_at ?? null, useNow('minute'));
}

export function useIsWindowClosed(conversation: Conversation | undefined): boolean {
  return useReplyWindow(conversation).status === 'closed';
}
