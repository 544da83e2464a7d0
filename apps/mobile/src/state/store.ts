import type { LeadSummary, ThreadViewers } from '@baton/contracts';
import { createStore, type StoreApi } from 'zustand';

import {
  buildRowChanges,
  mergeChanges,
  type ResourceName,
  type Row,
  type RowState,
} from './tables';

/** How far a paged list has been loaded. Events keep that range current. */
export interface ListRange {
  resource: ResourceName;
  nextCursor: string | null;
  /** The sort key of the last loaded row, or null once every page is loaded. */
  boundaryKey: string | null;
}

export interface UnsentPhoto {
  /** Names a file in the device's `unsentPhotos` directory. */
  fileName: string;
  width: number;
  height: number;
}

export interface OutboxEntry {
  clientId: string;
  conversationId: string;
  body: string;
  photo?: UnsentPhoto;
  createdAt: string;
  /** The error code with which the server refused the message, or null while it is queued. */
  failureCode: string | null;
}

export interface ComposerState {
  text: string;
  photo?: UnsentPhoto;
  /** Set while `text` is an edit of that draft. */
  editedDraftId: string | null;
  /** The unsent text that the edit replaced. */
  textBeforeEdit?: string;
}

export interface SentEdit {
  draftId: string;
  conversationId: string;
  text: string;
}

export interface OrganizationState extends RowState {
  /** The rows include every event up to this sequence number. Null before the first contact. */
  sequence: number | null;
  /** Increments when all rows are dropped because the event log cannot continue. */
  generation: number;
  listRanges: Record<string, ListRange>;
  outbox: OutboxEntry[];
  /** Unsent input, by conversation id. A note's key comes from `buildNoteKey`. */
  composers: Record<string, ComposerState>;
  /** The member's latest edit of a draft, while the app offers to learn from it. */
  lastEdit: SentEdit | null;
  leadSummary?: LeadSummary;
  /** The members who are viewing the open thread. */
  viewers: ThreadViewers | null;
  hasNetwork: boolean;
  isSocketLost: boolean;
  isServerFailing: boolean;
}

export type OrganizationStore = StoreApi<OrganizationState>;

export function createOrganizationStore(): OrganizationStore {
  return createStore<OrganizationState>(() => ({
    tables: {},
    deletedIds: new Set(),
    sequence: null,
    generation: 0,
    listRanges: {},
    outbox: [],
    composers: {},
    lastEdit: null,
    viewers: null,
    hasNetwork: true,
    isSocketLost: false,
    isServerFailing: false,
  }));
}

export function mergeRows<Name extends ResourceName>(
  store: OrganizationStore,
  resource: Name,
  rows: Row<Name>[]
): void {
  store.setState(state => mergeChanges(state, buildRowChanges(resource, rows)));
}

export function selectIsOffline(state: OrganizationState): boolean {
  return !state.hasNetwork || state.isSocketLost || state.isServerFailing;
}
