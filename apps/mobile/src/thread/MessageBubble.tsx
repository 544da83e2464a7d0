import type { Message } from '@baton/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { discardMessage, retryMessage } from '../api/messages';
import { MessagePhoto } from '../photos/MessagePhoto';
import { getFirstName } from '../rules/initials';
import { useMemberName, useSession } from '../session/sessionContext';
import { useRowMutation } from '../session/useRowMutation';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';
import { BubbleFailure } from './BubbleFailure';
import { BubbleStatus } from './BubbleStatus';
import { useDiscardMessage } from './useDiscardMessage';

const AUTHOR_TONES = { customer: 'neutral', member: 'accent', ai: 'ai' } as const;

interface MessageProps {
  message: Message;
}

export const MessageBubble = memo(function MessageBubble({ message }: MessageProps): ReactNode {
  const author = useAuthor(message);
  const { direction, status, body } = message;
  const isFailed = status === 'failed';
  return (
    <Bubble
      side={direction}
      tone={isFailed ? 'danger' : AUTHOR_TONES[message.author_kind]}
      author={author}
      copyText={body}
    >
      {message.kind === 'image' && <MessagePhoto message={message} />}
      {body !== '' && <Text>{body}</Text>}
      {isFailed ? (
        <MessageFailure message={message} />
      ) : (
        <BubbleStatus
          timestamp={message.created_at}
          status={direction === 'outbound' ? status : undefined}
        />
      )}
    </Bubble>
  );
});

function MessageFailure({ message }: MessageProps): ReactNode {
  const { t } = useTranslation();
  const retry = useRowMutation('messages', client => retryMessage(client, message.id));
  const { api, events } = useSession();
  const discard = useDiscardMessage(async () => {
    await discardMessage(api, message.id);
    await events.catchUp();
  });
  const canDiscard = message.failure_reason !== 'outcome_unknown';
  // A newer server may send a reason that this version of the app does not know.
  const reason = t(
    `thread.failureReasons.${message.failure_reason ?? 'other'}`,
    t('thread.failureReasons.other')
  );
  return <BubbleFailure reason={reason} retry={retry} discard={canDiscard ? discard : undefined} />;
}

function useAuthor(message: Message): { label: string; icon?: IconName } | undefined {
  const { t } = useTranslation();
  const name = getFirstName(useMemberName(message.author_id ?? message.reviewed_by));
  switch (message.author_kind) {
    case 'customer':
      return undefined;
    case 'member':
      return { label: name };
    case 'ai':
      return {
        icon: 'creation',
        label: message.reviewed_by
          ? t('thread.message.aiApproved', { name })
          : t('thread.message.aiSent'),
      };
  }
}
