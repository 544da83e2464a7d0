import type { Message } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { useOrganizationState } from '../session/sessionContext';
import { useChangeAnnouncement } from '../session/useChangeAnnouncement';
import type { PagedList } from '../session/usePagedList';

/** Has the screen reader say that the server refused a reply, or that the newest one failed. */
export function useFailureAnnouncement(conversationId: string, messages: PagedList<Message>): void {
  const { t } = useTranslation();
  const refusedEntry = useOrganizationState(state =>
    state.outbox.find(entry => entry.conversationId === conversationId && entry.failureCode)
  );
  const [newest] = messages.rows;
  const key = newest?.status === 'failed' ? newest.id : refusedEntry?.clientId;
  const text = t('thread.message.statuses.failed');
  useChangeAnnouncement(key ? { key, text } : undefined, messages.isLoaded);
}
