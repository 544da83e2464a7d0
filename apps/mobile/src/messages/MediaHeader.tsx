import type { Conversation, Message } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomerTitle } from '../customers/useCustomerTitle';
import { useNow } from '../native/useNow';
import { formatDay, formatTime } from '../rules/timeFormat';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { useAuthorName } from './useAuthorName';

interface MediaHeaderProps {
  conversation: Conversation;
  message: Message;
  trailing?: ReactNode;
}

/** Says who sent a photo or a video that fills the screen, and when. */
export function MediaHeader({ conversation, message, trailing }: MediaHeaderProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow('day');
  const customerName = useCustomerTitle(conversation);
  const authorName = useAuthorName(message.author_kind, message.author_id);
  return (
    <StackHeader trailing={trailing}>
      <Text role="heading" variant="rowTitle" numberOfLines={1}>
        {message.direction === 'inbound' ? customerName : authorName}
      </Text>
      <Text variant="detail" color="textSubtle">
        {formatDay(message.created_at, now, t)} · {formatTime(message.created_at)}
      </Text>
    </StackHeader>
  );
}
