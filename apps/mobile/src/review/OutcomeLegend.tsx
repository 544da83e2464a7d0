import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { type OutcomeCounts, OUTCOMES } from './OutcomeBar';

/** Names each outcome's color, with its sum over `samples`. */
export function OutcomeLegend({ samples }: { samples: OutcomeCounts[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.legend}>
      {OUTCOMES.map(({ name, color }) => (
        <View key={name} style={styles.item}>
          <Icon name="circle" size={10} color={color} />
          <Text variant="detail" color="textMuted">
            {t(`review.readiness.outcomes.${name}`)}
          </Text>
          <Text variant="detailStrong">
            {samples.reduce((sum, counts) => sum + counts[name], 0)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  item: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
