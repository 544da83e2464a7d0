import type { Conversation } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '../rules/initials';
import { useMemberName, useSession } from '../session/sessionContext';

/** Returns the last message, prefixed with its author unless the customer wrote it. */
export function usePreviewText(conversation: Conversation): string {
  const { t } = useTranslation();
  const isOwn = useSession().membership.id === conversation.last_message_author_id;
  const memberName = useMemberName(conversation.last_message_author_id);
  const isPhoto = conversation.last_message_kind === 'image';
  const text = conversation.last_message_preview || (isPhoto ? t('inbox.row.photo') : '');

  switch (conversation.last_message_author_kind) {
    case 'customer':
      return text;
    case 'ai':
      return t('inbox.row.preview', { author: t('inbox.row.ai'), text });
    case 'member':
      return t('inbox.row.preview', {
        author: isOwn ? t('inbox.row.you') : getFirstName(memberName),
        text,
      });
  }
}
