import type { ComposerState, OrganizationState, OrganizationStore } from './store';

const EMPTY_COMPOSER: ComposerState = { text: '', editedDraftId: null };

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

/** Empties the composer, except for its photo and for text typed after `submittedText`. */
export function clearComposer(
  store: OrganizationStore,
  conversationId: string,
  submittedText: string
): void {
  const { [conversationId]: composer = EMPTY_COMPOSER, ...composers } = store.getState().composers;
  const remainingText = composer.text.replace(submittedText, '');
  store.setState({ composers });
  if (remainingText || composer.photo) {
    updateComposer(store, conversationId, { text: remainingText, photo: composer.photo });
  }
}
