import type { ReadinessSummary } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { OutcomeBar } from './OutcomeBar';

export const VERDICT_APPEARANCE = {
  too_few_reviews: { icon: 'timer-sand', tone: 'neutral' },
  keep_training: { icon: 'school-outline', tone: 'warning' },
  ready: { icon: 'check-decagram', tone: 'success' },
} as const;

interface OutcomeSummaryProps {
  title: string;
  /** While it is undefined the height is the same, so that its arrival moves no button. */
  summary: ReadinessSummary | undefined;
  trailing?: ReactNode;
}

export function OutcomeSummary({ title, summary, trailing }: OutcomeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const placeholder = t(summary ? 'review.readiness.noReviews' : 'review.readiness.prompt');
  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {summary && (
            <Badge
              {...VERDICT_APPEARANCE[summary.verdict]}
              label={t(`review.readiness.verdicts.${summary.verdict}`)}
            />
          )}
        </View>
        {trailing}
      </View>
      <OutcomeBar counts={summary} />
      <Text variant="detail" color="textSubtle">
        {summary?.total ? t('review.readiness.counts', { ...summary }) : placeholder}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  titles: { alignItems: 'center', flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  title: { flexGrow: 1, maxWidth: '100%' },
});
