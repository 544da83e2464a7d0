import type { Conversation } from '@baton/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { assignConversation } from '../api/conversations';
import { useIsOffline, useSession } from '../session/sessionContext';
import { useRowMutation } from '../session/useRowMutation';
import { useCloseConversation } from '../thread/useCloseConversation';
import { SwipeableRow, type SwipeAction } from '../ui/SwipeableRow';
import { showToast } from '../ui/toast';
import { ConversationRow } from './ConversationRow';

interface SwipeableConversationRowProps {
  conversation: Conversation;
}

export const SwipeableConversationRow = memo(function SwipeableConversationRow({
  conversation,
}: SwipeableConversationRowProps): ReactNode {
  const { t } = useTranslation();
  const memberId = useSession().membership.id;
  const assign = useRowMutation('conversations', assignConversation, () =>
    showToast(t('thread.header.assignedToYou'))
  );
  const close = useCloseConversation();
  const canClose = !useIsOffline() && conversation.status === 'open';
  const canClaim = canClose && conversation.assignee_id === null;

  const claimAction: SwipeAction | undefined = canClaim
    ? {
        label: t('inbox.row.claim'),
        icon: 'account-check-outline',
        color: 'accent',
        onSwipe: () => assign.run(conversation.id, memberId),
      }
    : undefined;
  const closeAction: SwipeAction | undefined = canClose
    ? {
        label: t('common.close'),
        icon: 'check',
        color: 'success',
        onSwipe: () => close.run(conversation.id),
      }
    : undefined;
  const actions = [claimAction, closeAction].filter(action => action !== undefined);

  return (
    <SwipeableRow leadingAction={claimAction} trailingAction={closeAction}>
      {/* A screen reader takes the swipe gesture, and lists these actions instead. */}
      <ConversationRow
        conversation={conversation}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onSwipe()
        }
      />
    </SwipeableRow>
  );
});
