import type { Conversation, Draft } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { editDraft } from '../api/drafts';
import { WindowClosedNotice } from '../messages/ReplyWindowStatus';
import { useIsWindowClosed } from '../messages/useReplyWindow';
import {
  useIsOffline,
  useOrganizationState,
  useSession,
  useStoredRow,
} from '../session/sessionContext';
import { useRowMutation } from '../session/useRowMutation';
import { clearComposer, selectComposer, updateComposer } from '../state/composers';
import { Button } from '../ui/Button';
import { useDiscardConfirmation } from '../ui/confirmation';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ComposerInput } from './ComposerInput';
import { TakeControlButton } from './TakeControlButton';

interface DraftEditorProps {
  conversation: Conversation;
  /** If the edited draft expires, the text is sent as an edit of the draft that replaces it. */
  pendingDraft: Draft | undefined;
}

export function DraftEditor({ conversation, pendingDraft }: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const isOffline = useIsOffline();
  const isWindowClosed = useIsWindowClosed(conversation);
  const confirmDiscard = useDiscardConfirmation();
  const { text, editedDraftId } = useOrganizationState(state =>
    selectComposer(state, conversation.id)
  );
  const originalText = useStoredRow('drafts', editedDraftId)?.body;
  const send = useRowMutation('drafts', editDraft, draft => {
    clearComposer(store, conversation.id, text);
    store.setState({ lastEdit: { draftId: draft.id, conversationId: conversation.id, text } });
  });
  const isOutdated = pendingDraft?.id !== editedDraftId && !send.isBusy;

  async function cancelEditing(): Promise<void> {
    if (text === originalText || (await confirmDiscard())) {
      clearComposer(store, conversation.id, text);
    }
  }

  return (
    <>
      <View style={styles.header}>
        <Icon name="creation" size={16} color="ai" />
        <Text variant="detailStrong" color="ai" style={styles.title}>
          {t('thread.draft.editing')}
        </Text>
        <Button variant="subtle" label={t('common.cancel')} onPress={() => void cancelEditing()} />
      </View>
      {isOutdated && <Notice text={t('thread.draft.outdated')} />}
      {isWindowClosed && <WindowClosedNotice conversation={conversation} />}
      <ComposerInput
        autoFocus
        label={t('thread.draft.editLabel')}
        text={text}
        onChangeText={newText => updateComposer(store, conversation.id, { text: newText })}
        canSend={
          !!pendingDraft && text.trim() !== '' && !isOffline && !isWindowClosed && !send.isBusy
        }
        onSend={() => pendingDraft && send.run(pendingDraft.id, text)}
      />
      {isOutdated && !pendingDraft && <TakeControlButton conversation={conversation} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    marginRight: -spacing.xs,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
});
