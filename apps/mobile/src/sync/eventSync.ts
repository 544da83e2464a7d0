import type { Event } from '@baton/contracts';

import type { ApiClient } from '../api/client';
import { ApiError, ignoreErrorCode } from '../api/errors';
import { fetchEvents } from '../api/events';
import { fetchAllMembers } from '../api/members';
import { mergeRows, type OrganizationState, type OrganizationStore } from '../state/store';
import { mergeChanges } from '../state/tables';
import { createRetryingTask } from './retryingTask';

// Further behind than this, reloading the visible lists is quicker than replaying.
const MAX_REPLAY_COUNT = 2000;

export interface EventSync {
  applyLiveEvent: (event: Event) => void;
  /** Applies every event after the store's sequence. On failure it schedules a retry. */
  catchUp: () => Promise<void>;
  /** Rows loaded after this resolves miss no event. Rejects if the server is unreachable. */
  ensureSequence: () => Promise<void>;
}

export function createEventSync(
  api: ApiClient,
  store: OrganizationStore,
  signal: AbortSignal
): EventSync {
  const catchUp = createRetryingTask(replayEvents, signal);

  function applyLiveEvent(event: Event): void {
    const { sequence } = store.getState();
    if (sequence === event.sequence - 1) {
      applyEvents([event]);
    } else if (sequence === null || sequence < event.sequence) {
      void catchUp();
    }
  }

  function applyEvents(events: Event[]): void {
    store.setState(state => ({
      ...mergeChanges(state, events),
      listRanges: selectValidRanges(state.listRanges, events),
      sequence: Math.max(state.sequence ?? 0, events.at(-1)?.sequence ?? 0),
    }));
  }

  async function replayEvents(): Promise<void> {
    const { sequence } = store.getState();
    const page =
      sequence === null
        ? null
        : await ignoreErrorCode('events_expired', fetchEvents(api, sequence));
    if (page === null || page.latest_sequence - (sequence ?? 0) > MAX_REPLAY_COUNT) {
      return restartFromLatestSequence();
    }
    applyEvents(page.results);
    if (page.next) {
      await replayEvents();
    }
  }

  async function restartFromLatestSequence(): Promise<void> {
    const { latest_sequence: sequence } = await fetchEvents(api, null);
    const members = await fetchAllMembers(api);
    store.setState(state => ({
      sequence,
      tables: {},
      listRanges: {},
      generation: state.sequence === null ? state.generation : state.generation + 1,
    }));
    mergeRows(store, 'members', members);
  }

  async function ensureSequence(): Promise<void> {
    if (store.getState().sequence === null) {
      await catchUp();
    }
    if (store.getState().sequence === null) {
      throw new ApiError(null);
    }
  }

  return { applyLiveEvent, catchUp, ensureSequence };
}

/** An import sends one event for all its leads, so their lists must be loaded again. */
function selectValidRanges(
  ranges: OrganizationState['listRanges'],
  events: Event[]
): OrganizationState['listRanges'] {
  return events.some(event => event.type === 'lead:imported')
    ? Object.fromEntries(Object.entries(ranges).filter(([key]) => !key.startsWith('leads/')))
    : ranges;
}
