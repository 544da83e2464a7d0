import type { Conversation, Message } from '@baton/contracts';
import { spacing } from '@baton/design';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCustomerTitle } from '../customers/useCustomerTitle';
import { useNow } from '../native/useNow';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatWaitingTime } from '../rules/waitingTime';
import { useCustomerName } from '../session/sessionContext';
import { usePagedList } from '../session/usePagedList';
import { MessageBubble } from '../thread/MessageBubble';
import { defineMessageList } from '../thread/threadLists';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { getWaitingSince } from './useReviewQueue';

const MAX_MESSAGE_COUNT = 5;

/** The customer, their waiting time, and the messages that a draft answers. */
export function CustomerQuestion({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useNow('minute');
  const conversationId = conversation.id;
  const name = useCustomerName(conversation);
  const title = useCustomerTitle(conversation);
  const messages = usePagedList(useMemo(() => defineMessageList(conversationId), [conversationId]));

  return (
    <>
      <View style={styles.header}>
        <Avatar name={name} size={40} channel={conversation.channel_kind} />
        <View accessible role="heading" style={styles.titles}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="textSubtle">
            {formatWaitingTime(getWaitingSince(conversation), now, t)}
          </Text>
        </View>
        <Button
          variant="link"
          label={t('review.openThread')}
          onPress={() => navigation.navigate('Thread', { conversationId })}
          style={styles.link}
        />
      </View>
      {selectLastInboundMessages(messages.rows).map(message => (
        <MessageBubble key={message.id} message={message} />
      ))}
    </>
  );
}

/** Returns the last consecutive inbound messages, oldest first. `messages` is newest first. */
function selectLastInboundMessages(messages: Message[]): Message[] {
  const inboundMessages: Message[] = [];
  for (const message of messages) {
    if (message.direction === 'inbound') {
      inboundMessages.unshift(message);
    } else if (inboundMessages.length > 0) {
      break;
    }
  }
  return inboundMessages.slice(-MAX_MESSAGE_COUNT);
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: spacing.xs,
  },
  titles: { flex: 1, marginLeft: spacing.md, marginRight: spacing.sm, minWidth: '45%' },
  link: { marginHorizontal: -spacing.sm },
});
