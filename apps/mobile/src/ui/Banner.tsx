import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColors, type Tone, useColors } from './theme';

interface BannerProps {
  icon: IconName;
  tone: Tone;
  label: string;
  detail: string;
}

/** A full-width status strip below a header. */
export function Banner({ icon, tone, label, detail }: BannerProps): ReactNode {
  const { fill, text } = getToneColors(tone);
  const backgroundColor = useColors()[fill];
  return (
    <View accessible role="status" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={16} color={text} />
      <View style={styles.text}>
        <Text variant="detailStrong" color={text}>
          {label}
        </Text>
        <Text variant="detail" color={text}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { columnGap: spacing.sm, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
