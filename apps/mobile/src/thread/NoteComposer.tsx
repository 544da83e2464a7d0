import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createNote } from '../api/notes';
import { MAX_NOTE_LENGTH } from '../rules/limits';
import { useOrganizationState, useSession } from '../session/sessionContext';
import { useIdempotentRequest } from '../session/useIdempotentRequest';
import { useRowMutation } from '../session/useRowMutation';
import { buildNoteKey, clearComposer, selectComposer, updateComposer } from '../state/composers';
import { ComposerInput } from './ComposerInput';

export function NoteComposer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const key = buildNoteKey(conversation.id);
  const body = useOrganizationState(state => selectComposer(state, key).text);
  const fields = { customer_id: conversation.customer_id, conversation_id: conversation.id, body };
  const createNoteOnce = useIdempotentRequest(createNote);
  const save = useRowMutation(
    'notes',
    api => createNoteOnce(api, fields),
    () => clearComposer(store, key, body)
  );
  return (
    <ComposerInput
      isNote
      label={t('notes.label')}
      maxLength={MAX_NOTE_LENGTH}
      text={body}
      onChangeText={text => updateComposer(store, key, { text })}
      canSend={body.trim() !== '' && !save.isBusy}
      onSend={save.run}
    />
  );
}
