import type { Message } from '@baton/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { discardMessage, retryMessage } from '../api/messages';
import { describeFailure } from '../messages/describeFailure';
import { MessageContent } from '../messages/MessageContent';
import { MessageOrigin } from '../messages/MessageOrigin';
import { Reactions } from '../messages/Reactions';
import { getFirstName } from '../rules/initials';
import { useMemberName, useSession } from '../session/sessionContext';
import { useRowMutation } from '../session/useRowMutation';
import type { IconName } from '../ui/Icon';
import { Bubble } from './Bubble';
import { BubbleFailure } from './BubbleFailure';
import { BubbleStatus } from './BubbleStatus';
import { useDiscardMessage } from './useDiscardMessage';

const AUTHOR_TONES = { customer: 'neutral', member: 'accent', ai: 'ai' } as const;

interface MessageBubbleProps {
  message: Message;
  hidesAuthor?: boolean;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  hidesAuthor,
}: MessageBubbleProps): ReactNode {
  const author = useAuthor(message);
  const { direction, status, body } = message;
  const isFailed = status === 'failed';
  return (
    <>
      <Bubble
        side={direction}
        tone={isFailed ? 'danger' : AUTHOR_TONES[message.author_kind]}
        author={hidesAuthor ? undefined : author}
        copyText={body}
        isTransparent={message.kind === 'sticker' && message.attachment !== null}
      >
        <MessageOrigin message={message} />
        <MessageContent message={message} />
        {isFailed ? (
          <MessageFailure message={message} />
        ) : (
          <BubbleStatus
            timestamp={message.created_at}
            isEdited={message.edited_at !== null && message.kind !== 'deleted'}
            status={direction === 'outbound' ? status : undefined}
          />
        )}
      </Bubble>
      {message.reactions.length > 0 && <Reactions message={message} />}
    </>
  );
});

function MessageFailure({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const retry = useRowMutation('messages', api => retryMessage(api, message.id));
  const discard = useDiscardMessage(async () => {
    await discardMessage(session.api, message.id);
    await session.events.catchUp();
  });
  const canDiscard = message.failure_reason !== 'outcome_unknown';
  const reason = describeFailure(message, t);
  return <BubbleFailure reason={reason} retry={retry} discard={canDiscard ? discard : undefined} />;
}

function useAuthor(message: Message): { label: string; icon?: IconName } | undefined {
  const { t } = useTranslation();
  const name = getFirstName(useMemberName(message.author_id ?? message.reviewed_by));
  switch (message.author_kind) {
    case 'customer':
      return undefined;
    case 'member':
      return message.content.is_from_business_app
        ? { icon: 'whatsapp', label: t('messages.businessApp') }
        : { label: name };
    case 'ai':
      return {
        icon: 'creation',
        label: message.reviewed_by
          ? t('thread.message.aiApproved', { name })
          : t('thread.message.aiSent'),
      };
  }
}
