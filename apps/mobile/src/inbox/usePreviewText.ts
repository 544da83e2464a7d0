import type { Conversation } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { summarizeMessage } from '../messages/messageKinds';
import { useAuthorName } from '../messages/useAuthorName';
import { usePlainText } from '../messages/usePlainText';

/** Returns the last message, prefixed with its author unless the customer wrote it. */
export function usePreviewText(conversation: Conversation): string {
  const { t } = useTranslation();
  const { last_message_author_kind: authorKind, last_message_preview: preview } = conversation;
  const author = useAuthorName(authorKind, conversation.last_message_author_id);
  const summary = {
    kind: conversation.last_message_kind,
    text: usePlainText(preview, conversation.id),
    durationMs: conversation.last_message_duration_ms,
  };
  const text = summarizeMessage(summary, t);
  return authorKind === 'customer' ? text : t('inbox.row.preview', { author, text });
}
