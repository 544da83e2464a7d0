import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColors, type Tone, useColors } from './theme';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

/** A rounded message inside a screen's content. */
export function Notice({
  text,
  tone = 'warning',
  icon = 'alert-circle-outline',
}: NoticeProps): ReactNode {
  const toneColors = getToneColors(tone);
  const backgroundColor = useColors()[toneColors.fill];
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} color={toneColors.text} />
      <Text variant="detailStrong" color={toneColors.text} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
