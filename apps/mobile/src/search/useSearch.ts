import type { SearchResult } from '@baton/contracts';
import { useCallback, useMemo, useRef, useState } from 'react';

import { searchConversations } from '../api/search';
import { parseSearchQuery, SEARCH_DEBOUNCE_MS } from '../rules/searchQuery';
import { fetchConsistently } from '../session/fetchConsistently';
import { useIsOffline, useOrganizationState, useSession } from '../session/sessionContext';
import { useLoader } from '../session/useLoader';
import { mergeRows } from '../state/store';
import { useDebouncedValue } from '../ui/useDebouncedValue';
import { searchCachedRows } from './searchCachedRows';

interface ResultSet {
  query: string;
  results: SearchResult[];
  isFromCache: boolean;
}

export interface Search {
  hasQuery: boolean;
  /** The previous query's results stay until those of the current one arrive. */
  resultSet: ResultSet | null;
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** Searches the server for the typed text, or the cached rows while it is unreachable. */
export function useSearch(text: string): Search {
  const { store } = useSession();
  const isOffline = useIsOffline();
  const typedQuery = parseSearchQuery(text);
  const query = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);
  const hasQuery = typedQuery !== '' && query !== '';
  const { serverResultSet, error, retry } = useServerSearch(hasQuery ? query : '');

  const isAwaitingServer = hasQuery && serverResultSet?.query !== query;
  const usesCache = isAwaitingServer && (isOffline || error === 'offline');
  const cachedResultSet = useMemo(
    () =>
      usesCache
        ? { query, results: searchCachedRows(store.getState(), query), isFromCache: true }
        : null,
    [usesCache, store, query]
  );
  const resultSet = useExistingResults(cachedResultSet ?? serverResultSet);

  return {
    hasQuery,
    resultSet,
    isLoading: isAwaitingServer && !usesCache && error === null,
    hasFailed: isAwaitingServer && !usesCache && error !== null,
    retry,
  };
}

/** Omits the results of a customer who is erased while they are on screen. */
function useExistingResults(resultSet: ResultSet | null): ResultSet | null {
  const deletedIds = useOrganizationState(state => state.deletedIds);
  return useMemo(
    () =>
      resultSet && {
        ...resultSet,
        results: resultSet.results.filter(result => !deletedIds.has(result.conversation.id)),
      },
    [resultSet, deletedIds]
  );
}

function useServerSearch(
  query: string
): ReturnType<typeof useLoader> & { serverResultSet: ResultSet | null } {
  const session = useSession();
  const [serverResultSet, setServerResultSet] = useState<ResultSet | null>(null);
  const requestCount = useRef(0);

  if (query === '' && serverResultSet !== null) {
    setServerResultSet(null);
  }

  const loadResults = useCallback(async () => {
    requestCount.current += 1;
    const requestNumber = requestCount.current;
    const results = await fetchConsistently(session, api => searchConversations(api, query));
    if (requestNumber === requestCount.current) {
      const conversations = results.map(result => result.conversation);
      mergeRows(session.store, 'conversations', conversations);
      setServerResultSet({ query, results, isFromCache: false });
    }
  }, [session, query]);

  return { serverResultSet, ...useLoader(loadResults, query !== '') };
}
