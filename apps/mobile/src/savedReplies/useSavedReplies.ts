import type { SavedReply } from '@baton/contracts';
import { useEffect } from 'react';

import { fetchSavedReplies } from '../api/savedReplies';
import { getCreationKey } from '../rules/sortKey';
import { type PagedList, usePagedList } from '../session/usePagedList';
import type { ListDefinition } from '../sync/lists';

const SAVED_REPLY_LIST: ListDefinition<'saved_replies'> = {
  key: 'saved_replies',
  resource: 'saved_replies',
  fetchPage: fetchSavedReplies,
  includesRow: () => true,
  getSortKey: getCreationKey,
  order: 'descending',
};

/** Loads every page, so that filtering needs no request and works offline. */
export function useSavedReplies(): PagedList<SavedReply> {
  const list = usePagedList(SAVED_REPLY_LIST);
  useEffect(() => {
    if (list.hasMore) {
      list.loadMore();
    }
  }, [list]);
  return list;
}
