import type { Draft } from '@baton/contracts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeAnnouncement } from '../session/useChangeAnnouncement';
import { usePagedList } from '../session/usePagedList';
import { definePendingDraftList } from './threadLists';

/** Also has the screen reader announce each draft that arrives. */
export function usePendingDraft(conversationId: string): Draft | undefined {
  const { t } = useTranslation();
  const definition = useMemo(() => definePendingDraftList(conversationId), [conversationId]);
  const { rows, isLoaded } = usePagedList(definition);
  const [draft] = rows;
  useChangeAnnouncement(draft && { key: draft.id, text: t('thread.draft.announcement') }, isLoaded);
  return draft;
}
