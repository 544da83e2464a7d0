import type { Message } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '../rules/timeFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STATUS_ICONS = {
  queued: 'clock-outline',
  sent: 'check',
  delivered: 'check-all',
  read: 'check-all',
} as const;

interface BubbleStatusProps {
  timestamp: string;
  /** Omitted for a customer's message. */
  status?: Exclude<Message['status'], 'failed'>;
  isEdited?: boolean;
}

export function BubbleStatus({ timestamp, status, isEdited }: BubbleStatusProps): ReactNode {
  const { t } = useTranslation();
  const statusLabel = status && t(`thread.message.statuses.${status}`);
  const isQueued = status === 'queued';
  return (
    <View accessible style={styles.line}>
      {isEdited && (
        <Text variant="caption" color="textMuted">
          {t('messages.edited')}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {isQueued ? statusLabel : formatTime(timestamp)}
      </Text>
      {status && (
        <Icon
          name={STATUS_ICONS[status]}
          size={14}
          color={status === 'read' ? 'accent' : 'textMuted'}
          label={isQueued ? undefined : statusLabel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', alignSelf: 'flex-end', flexDirection: 'row', gap: spacing.xs },
});
