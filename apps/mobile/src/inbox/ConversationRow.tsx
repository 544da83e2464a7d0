import type { Conversation } from '@baton/contracts';
import { radius, spacing } from '@baton/design';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useNow } from '../native/useNow';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatCustomerName } from '../rules/customerName';
import { formatTimeOrDay } from '../rules/timeFormat';
import { useCustomerName } from '../session/sessionContext';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { ConversationBadges } from './ConversationBadges';
import { usePreviewText } from './usePreviewText';

const MAX_SHOWN_COUNT = 99;

interface ConversationRowProps {
  conversation: Conversation;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const now = useNow('day');
  const name = useCustomerName(conversation);
  const previewText = usePreviewText(conversation);
  const count = conversation.unread_count;
  const isUnread = count > 0;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Thread', { conversationId: conversation.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar name={name} channel={conversation.channel_kind} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.text}>
            {formatCustomerName(name, conversation.customer_phone, t)}
          </Text>
          <Text
            variant={isUnread ? 'detailStrong' : 'detail'}
            color={isUnread ? 'accent' : 'textSubtle'}
          >
            {formatTimeOrDay(conversation.last_message_at, now, t)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={isUnread ? 'text' : 'textSubtle'} numberOfLines={1} style={styles.text}>
            {previewText}
          </Text>
          {isUnread && (
            <View role="img" aria-label={t('inbox.row.unread', { count })} style={styles.unread}>
              <Text variant="badge" color="onAccent">
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
              </Text>
            </View>
          )}
        </View>
        <ConversationBadges conversation={conversation} />
      </View>
    </Pressable>
  );
});

const useStyles = createStyles(colors => ({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  content: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flex: 1,
    paddingBottom: spacing.md,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  unread: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: 6,
  },
}));
