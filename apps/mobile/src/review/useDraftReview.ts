import type { Draft } from '@baton/contracts';

import type { ApiClient } from '../api/client';
import { useSession } from '../session/sessionContext';
import type { Action } from '../session/useAction';
import { useRowMutation } from '../session/useRowMutation';

/** An approval or a rejection. It also removes the learning prompt of the previous edit. */
export function useDraftReview<Args extends unknown[]>(
  request: (api: ApiClient, ...args: Args) => Promise<Draft>
): Action<Args> {
  const { store } = useSession();
  return useRowMutation('drafts', request, () => store.setState({ lastEdit: null }));
}
