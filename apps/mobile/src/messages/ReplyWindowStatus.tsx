import type { Conversation } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { formatRemainingTime } from '../rules/replyWindow';
import { Badge } from '../ui/Badge';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TemplateButton } from './TemplateButton';
import { useReplyWindow } from './useReplyWindow';

// With large text, a taller notice would leave the thread no space for messages.
const MAX_NOTICE_HEIGHT_FRACTION = 0.18;

interface ConversationProps {
  conversation: Conversation;
}

export function WindowCountdown({ conversation }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const replyWindow = useReplyWindow(conversation);
  const color = replyWindow.status === 'closing' ? 'warning' : 'textSubtle';
  return (
    'remainingMs' in replyWindow && (
      <Text variant="detail" color={color} style={styles.countdown}>
        {t('messages.window.closesIn', { time: formatRemainingTime(replyWindow.remainingMs, t) })}
      </Text>
    )
  );
}

/** Shown in the Inbox once the window is about to close. */
export function WindowBadge({ conversation }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const replyWindow = useReplyWindow(conversation);
  switch (replyWindow.status) {
    case 'closing': {
      const time = formatRemainingTime(replyWindow.remainingMs, t);
      return <Badge icon="timer-sand" label={t('messages.window.timeLeft', { time })} />;
    }
    case 'closed':
      return <Badge icon="timer-off-outline" label={t('messages.window.closedBadge')} />;
    default:
      return null;
  }
}

export function WindowClosedNotice({ conversation }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_NOTICE_HEIGHT_FRACTION;
  return (
    <>
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={{ maxHeight }}>
        <Notice icon="timer-off-outline" text={t('messages.window.closed')} />
      </ScrollView>
      <TemplateButton
        label={t('messages.templates.send')}
        recipient={{ conversation_id: conversation.id }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
