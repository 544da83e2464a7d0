import type { Conversation, Draft } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reopenConversation } from '../api/conversations';
import { WindowClosedNotice, WindowCountdown } from '../messages/ReplyWindowStatus';
import { useIsWindowClosed } from '../messages/useReplyWindow';
import { OnlineActionButton } from '../session/OnlineActionButton';
import { useRowMutation } from '../session/useRowMutation';
import { Composer } from './Composer';
import { ComposerSwitch } from './ComposerSwitch';
import { DraftEditor } from './DraftEditor';
import { TakeControlButton } from './TakeControlButton';

interface ThreadFooterProps {
  conversation: Conversation;
  pendingDraft: Draft | undefined;
  isEditingDraft: boolean;
}

export function ThreadFooter({
  conversation,
  pendingDraft,
  isEditingDraft,
}: ThreadFooterProps): ReactNode {
  const isWindowClosed = useIsWindowClosed(conversation);
  if (conversation.status === 'closed') {
    return <ReopenButton conversationId={conversation.id} />;
  }
  if (conversation.mode === 'human') {
    const trailing = (
      <>
        <WindowCountdown conversation={conversation} />
        {conversation.assignee_id === null && (
          <TakeControlButton conversation={conversation} variant="link" />
        )}
      </>
    );
    return (
      <ComposerSwitch conversation={conversation} trailing={trailing}>
        <Composer conversation={conversation} />
      </ComposerSwitch>
    );
  }
  if (isEditingDraft) {
    return <DraftEditor conversation={conversation} pendingDraft={pendingDraft} />;
  }
  return (
    <>
      {isWindowClosed && <WindowClosedNotice conversation={conversation} />}
      <TakeControlButton conversation={conversation} />
    </>
  );
}

function ReopenButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const reopen = useRowMutation('conversations', api => reopenConversation(api, conversationId));
  return <OnlineActionButton icon="restore" label={t('thread.menu.reopen')} action={reopen} />;
}
