import type { ReadinessSummary } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { OutcomeBar } from './OutcomeBar';
import { OutcomeLegend } from './OutcomeLegend';
import { VERDICT_APPEARANCE } from './OutcomeSummary';

export function VerdictCard({ summary }: { summary: ReadinessSummary }): ReactNode {
  const { t } = useTranslation();
  const { verdict, total: count } = summary;
  // Rounding up could show the target beside a verdict that says it was missed.
  const percentage = Math.floor(summary.approval_lower_bound * 100);
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.header}>
          <IconCircle {...VERDICT_APPEARANCE[verdict]} size={48} />
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {t(`review.readiness.verdicts.${verdict}`)}
            </Text>
            <Text variant="detail" color="textSubtle">
              {count ? t('review.readiness.sample', { count }) : t('review.readiness.noReviews')}
            </Text>
          </View>
        </View>
        <Text color="textMuted">
          {t(`review.readiness.explanations.${verdict}`, { percentage })}
        </Text>
        <OutcomeBar counts={summary} />
        <OutcomeLegend samples={[summary]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
});
