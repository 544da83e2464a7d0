import type { DayCounts } from '@baton/contracts';
import { spacing } from '@baton/design';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';
import { OutcomeBar } from './OutcomeBar';
import { OutcomeLegend } from './OutcomeLegend';

const CHART_HEIGHT = 88;

export function DailyChart({ days }: { days: DayCounts[] }): ReactNode {
  const maxTotal = Math.max(1, ...days.map(day => day.total));
  const axisDays = days.filter((_, index) => index === 0 || index === days.length - 1);
  return (
    <View style={styles.content}>
      <View style={styles.chart}>
        {days.map(day => (
          <OutcomeBar
            key={day.date}
            counts={day}
            style={[styles.column, { height: (CHART_HEIGHT * day.total) / maxTotal }]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {axisDays.map(({ date }) => (
          <Text key={date} variant="caption" color="textSubtle">
            {DateTime.fromISO(date).toLocaleString({ day: 'numeric', month: 'short' })}
          </Text>
        ))}
      </View>
      <OutcomeLegend samples={days} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.lg },
  chart: { alignItems: 'flex-end', flexDirection: 'row', gap: 3, height: CHART_HEIGHT },
  column: { borderRadius: 2, flex: 1, flexDirection: 'column-reverse', gap: 1, minHeight: 3 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
});
