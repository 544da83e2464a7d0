import type { Message } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { summarizeMessage } from '../messages/messageKinds';
import { usePlainText } from '../messages/usePlainText';
import { useChangeAnnouncement } from '../session/useChangeAnnouncement';
import type { PagedList } from '../session/usePagedList';

/** Has the screen reader speak each customer message that arrives in the visible thread. */
export function useMessageAnnouncement(conversationId: string, messages: PagedList<Message>): void {
  const { t } = useTranslation();
  const newest = messages.rows.find(message => message.direction === 'inbound');
  const text = usePlainText(newest?.body ?? '', conversationId);
  const announcement = newest && {
    key: newest.id,
    text: t('thread.timeline.announcement', {
      text: summarizeMessage({ kind: newest.kind, text }, t),
    }),
  };
  useChangeAnnouncement(announcement, messages.isLoaded);
}
