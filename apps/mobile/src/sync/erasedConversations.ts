import type { ApiClient } from '../api/client';
import { fetchConversation } from '../api/conversations';
import { ignoreErrorCode } from '../api/errors';
import { parseConversationId } from '../state/composers';
import type { OrganizationState, OrganizationStore } from '../state/store';
import { mergeChanges } from '../state/tables';
import type { Outbox } from './outbox';
import { createRetryingTask } from './retryingTask';

interface TrackerOptions {
  api: ApiClient;
  store: OrganizationStore;
  outbox: Outbox;
  signal: AbortSignal;
}

/** Discards the typed text and unsent messages of conversations whose customer was erased. */
export function trackErasedConversations({ api, store, outbox, signal }: TrackerOptions): void {
  const findMissedDeletions = createRetryingTask(async () => {
    await Promise.all(listConversationIdsWithInput(store.getState()).map(checkConversation));
  }, signal);

  store.subscribe((state, previous) => {
    // Without a cache, as after a 401, the store starts at the latest event and skips all others.
    const isInitialSync = previous.sequence === null && state.sequence !== null;
    if (isInitialSync || state.generation !== previous.generation) {
      void findMissedDeletions();
    } else if (state.deletedIds !== previous.deletedIds) {
      discardInput(state);
    }
  });

  async function checkConversation(id: string): Promise<void> {
    const conversation = await ignoreErrorCode('not_found', fetchConversation(api, id));
    if (conversation === null) {
      store.setState(state =>
        mergeChanges(state, [{ resource: 'conversations', row_id: id, row: null }])
      );
    }
  }

  function discardInput({ composers, deletedIds, outbox: entries }: OrganizationState): void {
    const remainingComposers = Object.entries(composers).filter(
      ([key]) => !deletedIds.has(parseConversationId(key))
    );
    if (remainingComposers.length < Object.keys(composers).length) {
      store.setState({ composers: Object.fromEntries(remainingComposers) });
    }
    const erasedEntries = entries.filter(entry => deletedIds.has(entry.conversationId));
    void Promise.allSettled(erasedEntries.map(entry => outbox.discardEntry(entry.clientId)));
  }
}

function listConversationIdsWithInput({ composers, outbox }: OrganizationState): string[] {
  const composerIds = Object.keys(composers).map(parseConversationId);
  return [...new Set([...composerIds, ...outbox.map(entry => entry.conversationId)])];
}
