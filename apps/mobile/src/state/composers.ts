import type { Draft } from '@baton/contracts';

import type { ComposerState, OrganizationState, OrganizationStore } from './store';

/** The composer text that lists every saved reply. It is not a message. */
export const SAVED_REPLIES_COMMAND = '/';

const EMPTY_COMPOSER: ComposerState = { text: '', editedDraftId: null };
const NOTE_KEY_PREFIX = 'note/';

export function selectComposer(state: OrganizationState, conversationId: string): ComposerState {
  return state.composers[conversationId] ?? EMPTY_COMPOSER;
}

export function updateComposer(
  store: OrganizationStore,
  conversationId: string,
  changes: Partial<ComposerState>
): void {
  store.setState(state => ({
    composers: {
      ...state.composers,
      [conversationId]: { ...selectComposer(state, conversationId), ...changes },
    },
  }));
}

/** Puts the draft's text in the composer. Any unsent text returns when the edit ends. */
export function startDraftEdit(store: OrganizationStore, draft: Draft): void {
  const { text } = selectComposer(store.getState(), draft.conversation_id);
  updateComposer(store, draft.conversation_id, {
    text: draft.body,
    editedDraftId: draft.id,
    textBeforeEdit: text,
  });
}

/** Removes `submittedText`, and ends any edit of a draft. The photo and all other text remain. */
export function clearComposer(
  store: OrganizationStore,
  conversationId: string,
  submittedText: string
): void {
  const { [conversationId]: composer = EMPTY_COMPOSER, ...composers } = store.getState().composers;
  const { textBeforeEdit = '', photo } = composer;
  const text = textBeforeEdit + composer.text.replace(submittedText, '');
  if (text || photo) {
    composers[conversationId] = { ...EMPTY_COMPOSER, text, photo };
  }
  // One update, because a photo's file is deleted as soon as no composer refers to it.
  store.setState({ composers });
}

export function selectNonEmptyComposers(state: OrganizationState): OrganizationState['composers'] {
  return Object.fromEntries(
    Object.entries(state.composers).filter(([, composer]) => hasUnsentInput(composer))
  );
}

function hasUnsentInput({ text, textBeforeEdit = '', photo }: ComposerState): boolean {
  const typedText = (textBeforeEdit + text).trim();
  return (typedText !== '' && typedText !== SAVED_REPLIES_COMMAND) || photo !== undefined;
}

export function countUnsentMessages(state: OrganizationState): number {
  return state.outbox.length + Object.keys(selectNonEmptyComposers(state)).length;
}

/** A note's text has its own composer, so that switching to Reply can never send it. */
export function buildNoteKey(conversationId: string): string {
  return NOTE_KEY_PREFIX + conversationId;
}

export function parseConversationId(composerKey: string): string {
  return composerKey.replace(NOTE_KEY_PREFIX, '');
}
