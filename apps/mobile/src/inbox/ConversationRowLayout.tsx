import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../native/useNow';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatTimeOrDay } from '../rules/timeFormat';
import { useCustomerName } from '../session/sessionContext';
import { Avatar } from '../ui/Avatar';
import { type AccessibilityActionProps, AvatarRow } from '../ui/AvatarRow';
import { Text } from '../ui/Text';
import { ConversationBadges } from './ConversationBadges';

interface ConversationRowLayoutProps extends AccessibilityActionProps {
  conversation: Conversation;
  /** The message at which a press opens the thread. Defaults to the latest. */
  messageId?: string;
  title: ReactNode;
  timestamp: string;
  isUnread?: boolean;
  /** The line below the title. */
  children: ReactNode;
}

export function ConversationRowLayout({
  conversation,
  messageId,
  title,
  timestamp,
  isUnread,
  children,
  ...actionProps
}: ConversationRowLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useNow('day');
  const name = useCustomerName(conversation);

  return (
    <AvatarRow
      {...actionProps}
      avatar={<Avatar name={name} channel={conversation.channel_kind} />}
      onPress={() => navigation.navigate('Thread', { conversationId: conversation.id, messageId })}
    >
      <View style={[styles.line, styles.titleLine]}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text
          variant={isUnread ? 'detailStrong' : 'detail'}
          color={isUnread ? 'accent' : 'textSubtle'}
        >
          {formatTimeOrDay(timestamp, now, t)}
        </Text>
      </View>
      <View style={styles.line}>{children}</View>
      <ConversationBadges conversation={conversation} />
    </AvatarRow>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', columnGap: 6, flexDirection: 'row' },
  titleLine: { alignItems: 'baseline', flexWrap: 'wrap' },
  // With large text, a time that would leave the title less than this wraps below it.
  title: { flex: 1, minWidth: '60%' },
});
