import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createNote } from '../api/notes';
import type { ScreenProps } from '../routes/routes';
import { MAX_NOTE_LENGTH } from '../rules/limits';
import { validateText } from '../session/formFields';
import { FormLayout } from '../session/FormLayout';
import { useSession } from '../session/sessionContext';
import { useIdempotentRequest } from '../session/useIdempotentRequest';
import { buildNoteKey, clearComposer, selectComposer } from '../state/composers';
import { mergeRows } from '../state/store';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export function AddNoteScreen({ route }: ScreenProps<'AddNote'>): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const createNoteOnce = useIdempotentRequest(createNote);
  const { customerId, conversationId } = route.params;
  // The thread hides its note field when it closes or leaves Human mode, so that text continues here.
  const composerKey = conversationId && buildNoteKey(conversationId);
  const composerText = composerKey ? selectComposer(store.getState(), composerKey).text : '';
  const form = useForm({ defaultValues: { body: composerText } });
  const limits = { maxLength: MAX_NOTE_LENGTH, blankMessage: t('notes.blank') };

  async function saveNote({ body }: { body: string }): Promise<void> {
    const fields = { customer_id: customerId, conversation_id: conversationId, body };
    mergeRows(store, 'notes', [await createNoteOnce(api, fields)]);
    if (composerKey) {
      clearComposer(store, composerKey, composerText);
    }
  }

  return (
    <Screen>
      <FormLayout title={t('notes.add')} form={form} onSave={saveNote}>
        <FormTextField
          autoFocus
          multiline
          control={form.control}
          name="body"
          label={t('notes.label')}
          rules={{ validate: body => validateText(body, limits, t) }}
          style={styles.input}
        />
        <Notice icon="lock-outline" text={t('notes.privacy')} />
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160, textAlignVertical: 'top' },
});
