import type { Conversation } from '@baton/contracts';
import { radius } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCustomerTitle } from '../customers/useCustomerTitle';
import { KIND_ICONS } from '../messages/messageKinds';
import type { AccessibilityActionProps } from '../ui/AvatarRow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { ConversationRowLayout } from './ConversationRowLayout';
import { RowPreview } from './RowPreview';
import { usePreviewText } from './usePreviewText';

const MAX_UNREAD_COUNT = 99;

interface ConversationRowProps extends AccessibilityActionProps {
  conversation: Conversation;
}

export function ConversationRow({ conversation, ...actionProps }: ConversationRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useCustomerTitle(conversation);
  const previewText = usePreviewText(conversation);
  const unreadCount = conversation.unread_count;
  const isUnread = unreadCount > 0;
  const color = isUnread ? 'text' : 'textSubtle';
  const icon = KIND_ICONS[conversation.last_message_kind];

  return (
    <ConversationRowLayout
      {...actionProps}
      conversation={conversation}
      title={title}
      timestamp={conversation.last_message_at}
      isUnread={isUnread}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <RowPreview color={color}>{previewText}</RowPreview>
      {isUnread && (
        <View
          role="img"
          aria-label={t('inbox.row.unread', { count: unreadCount })}
          style={styles.unread}
        >
          <Text variant="badge" color="onAccent">
            {unreadCount > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </ConversationRowLayout>
  );
}

const useStyles = createStyles(colors => ({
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
