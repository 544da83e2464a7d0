import type { Message } from '@baton/contracts';
import { useMemo } from 'react';

import { useIsOffline } from '../session/sessionContext';
import { type PagedList, usePagedList } from '../session/usePagedList';
import { defineMessageListAfter, defineMessageListUntil } from './threadLists';

/** Adjacent messages of a thread, newest first. Paging `messages` loads older ones. */
export interface MessageRange {
  messages: PagedList<Message>;
  newerMessages: PagedList<Message>;
}

/** Returns the messages around `messageId`, without loading those between it and the latest. */
export function useMessageRange(conversationId: string, messageId: string): MessageRange {
  const isOffline = useIsOffline();
  const older = usePagedList(
    useMemo(() => defineMessageListUntil(conversationId, messageId), [conversationId, messageId])
  );
  const newer = usePagedList(
    useMemo(() => defineMessageListAfter(conversationId, messageId), [conversationId, messageId])
  );
  const isLoaded = older.isLoaded && newer.isLoaded;

  // Each list is bounded at one end only, so the loaded range is their intersection.
  const rows = useMemo(() => {
    const isReadable = isLoaded || (isOffline && older.rows.some(row => row.id === messageId));
    const newerRows = new Set(newer.rows);
    return isReadable ? older.rows.filter(row => newerRows.has(row)) : [];
  }, [isLoaded, isOffline, older.rows, newer.rows, messageId]);

  function retryBothLists(): void {
    older.retry();
    newer.retry();
  }

  const error = isLoaded ? older.error : (older.error ?? newer.error);
  return {
    messages: { ...older, rows, isLoaded, error, retry: retryBothLists },
    newerMessages: newer,
  };
}
