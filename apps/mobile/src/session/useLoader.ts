import { useCallback, useEffect, useState } from 'react';

import { ApiError } from '../api/errors';
import type { LoadErrorKind } from '../ui/LoadError';
import { useOrganizationState } from './sessionContext';

const OFFLINE_RETRY_DELAY_MS = 10_000;

interface Loader {
  error: LoadErrorKind | null;
  retry: () => void;
}

/** Calls `load` while `isNeeded`, and again after a connection failure. `load` must be memoized. */
export function useLoader(load: () => Promise<void>, isNeeded: boolean): Loader {
  const isConnected = useOrganizationState(state => state.hasNetwork && !state.isSocketLost);
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<{ load: unknown; kind: LoadErrorKind } | null>(null);

  useEffect(() => {
    if (!isNeeded) {
      return;
    }
    let isCurrent = true;
    load().then(
      () => isCurrent && setFailure(null),
      (error: unknown) => isCurrent && setFailure({ load, kind: classifyLoadError(error) })
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isNeeded, isConnected, attemptCount]);

  useEffect(() => {
    if (failure?.kind !== 'offline') {
      return;
    }
    const timer = setTimeout(() => setAttemptCount(count => count + 1), OFFLINE_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  const retry = useCallback(() => {
    setFailure(null);
    setAttemptCount(count => count + 1);
  }, []);

  return { error: isNeeded && failure?.load === load ? failure.kind : null, retry };
}

function classifyLoadError(error: unknown): LoadErrorKind {
  if (!(error instanceof ApiError)) {
    return 'loadFailed';
  }
  if (error.status === 403 || error.status === 404) {
    return 'notFound';
  }
  return error.isUnreachable ? 'offline' : 'loadFailed';
}
