import type { ReadinessSummary } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../routes/useStackNavigation';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { OutcomeSummary } from './OutcomeSummary';

export function ReadinessCard({ summary }: { summary: ReadinessSummary | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = summary?.total;
  return (
    <Card>
      <Touchable
        accessibilityHint={t('review.readiness.openHint')}
        onPress={() => navigation.navigate('Readiness')}
      >
        <OutcomeSummary
          title={count ? t('review.readiness.sample', { count }) : t('review.readiness.title')}
          summary={summary}
          trailing={<Icon name="chevron-right" color="textSubtle" />}
        />
      </Touchable>
    </Card>
  );
}
