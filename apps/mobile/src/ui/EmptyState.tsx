import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { Tone } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={84} />
      <View accessible style={styles.textGroup}>
        <Text variant="heading" style={styles.text}>
          {title}{' '}
        </Text>
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  textGroup: { gap: spacing.sm, maxWidth: 300, width: '100%' },
  text: { textAlign: 'center' },
  action: { paddingHorizontal: spacing.xl },
});
