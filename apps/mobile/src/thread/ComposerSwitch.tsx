import type { Conversation } from '@baton/contracts';
import { MIN_TOUCH_SIZE, spacing } from '@baton/design';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createNote } from '../api/notes';
import { MAX_NOTE_LENGTH } from '../rules/limits';
import { useOrganizationState, useSession } from '../session/sessionContext';
import { useIdempotentRequest } from '../session/useIdempotentRequest';
import { useRowMutation } from '../session/useRowMutation';
import { buildNoteKey, clearComposer, selectComposer, updateComposer } from '../state/composers';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ComposerInput } from './ComposerInput';

const TAB_NAMES = ['reply', 'note'] as const;
const SELECTED_COLORS = { reply: 'accent', note: 'warning' } as const;

interface ComposerSwitchProps {
  conversation: Conversation;
  /** Shown beside the tabs while Reply is selected. */
  trailing?: ReactNode;
  /** The reply composer. */
  children: ReactNode;
}

export function ComposerSwitch({
  conversation,
  trailing,
  children,
}: ComposerSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>(() =>
    selectComposer(store.getState(), buildNoteKey(conversation.id)).text ? 'note' : 'reply'
  );
  const isNote = tabName === 'note';

  return (
    <>
      <View style={styles.header}>
        <View role="tablist" style={styles.tabs}>
          {TAB_NAMES.map(name => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === tabName}
              onPress={() => setTabName(name)}
              style={styles.tab}
            >
              <Text
                variant="detailStrong"
                color={name === tabName ? SELECTED_COLORS[name] : 'textSubtle'}
              >
                {t(`notes.tabs.${name}`)}
              </Text>
            </Touchable>
          ))}
        </View>
        {isNote ? (
          <Text variant="detail" color="warning" style={styles.hint}>
            {t('notes.hint')}
          </Text>
        ) : (
          trailing
        )}
      </View>
      {isNote ? <NoteComposer conversation={conversation} /> : children}
    </>
  );
}

function NoteComposer({ conversation }: { conversation: Conversation }): ReactNode {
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

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    marginTop: -spacing.md,
  },
  tabs: { flexDirection: 'row' },
  tab: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  hint: { flexShrink: 1, paddingRight: spacing.xs },
});
