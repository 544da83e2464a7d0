import type { Draft } from '@baton/contracts';
import { useMemo } from 'react';

import { usePagedList } from '../session/usePagedList';
import { definePendingDraftList } from './threadLists';

export function usePendingDraft(conversationId: string): Draft | undefined {
  const definition = useMemo(() => definePendingDraftList(conversationId), [conversationId]);
  return usePagedList(definition).rows[0];
}
