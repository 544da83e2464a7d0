import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSuppressNotification } from '../push/useSuppressNotification';
import { LearningPrompt } from '../review/LearningPrompt';
import { OfflineBanner } from '../session/OfflineBanner';
import { useOrganizationState } from '../session/sessionContext';
import { useIsScreenVisible } from '../session/useIsScreenVisible';
import { selectComposer } from '../state/composers';
import { BottomBar } from '../ui/BottomBar';
import { ModeBanner } from './ModeBanner';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { ThreadHistory } from './ThreadHistory';
import { useMarkRead } from './useMarkRead';
import { usePendingDraft } from './usePendingDraft';
import { useReportViewing } from './useViewers';

interface ThreadViewProps {
  conversation: Conversation;
  messageId?: string;
}

export function ThreadView({ conversation, messageId }: ThreadViewProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pendingDraft = usePendingDraft(conversation.id);
  const isEditingDraft = useOrganizationState(
    state => selectComposer(state, conversation.id).editedDraftId !== null
  );
  const lastEdit = useOrganizationState(state => state.lastEdit);
  const isVisible = useIsScreenVisible();
  useMarkRead(conversation);
  useReportViewing(conversation.id, isVisible);
  useSuppressNotification(conversation.id, isVisible);

  return (
    // The open keyboard covers the bottom inset, which BottomBar includes.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <ThreadHeader conversation={conversation} />
      <ModeBanner conversation={conversation} />
      <OfflineBanner detail={pendingDraft && t('review.offline')} />
      <View style={styles.fill}>
        <ThreadHistory
          conversationId={conversation.id}
          messageId={messageId}
          draft={isEditingDraft ? undefined : pendingDraft}
        />
      </View>
      <BottomBar>
        {lastEdit?.conversationId === conversation.id && !isEditingDraft && (
          <LearningPrompt edit={lastEdit} />
        )}
        <ThreadFooter
          conversation={conversation}
          pendingDraft={pendingDraft}
          isEditingDraft={isEditingDraft}
        />
      </BottomBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
