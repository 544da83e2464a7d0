import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchReadiness } from '../api/assistant';
import { AutomationPauseBanner } from '../review/AutomationPause';
import { ReadinessReport } from '../review/ReadinessReport';
import { useScreenQuery } from '../review/useScreenQuery';
import { OfflineBanner } from '../session/OfflineBanner';
import { LoadError } from '../ui/LoadError';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StackHeader } from '../ui/StackHeader';

export function ReadinessScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, retry } = useScreenQuery(fetchReadiness);
  const placeholder = error ? <LoadError kind={error} onRetry={retry} /> : <SkeletonRows />;
  return (
    <Screen>
      <StackHeader title={t('review.readiness.title')} />
      <OfflineBanner detail={t('forms.offline')} />
      <AutomationPauseBanner />
      {data ? <ReadinessReport readiness={data} /> : placeholder}
    </Screen>
  );
}
