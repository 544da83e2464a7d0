import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { useIsOffline } from './sessionContext';

export function OfflineBanner({ detail }: { detail?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    useIsOffline() && (
      <Banner
        icon="cloud-off-outline"
        tone="neutral"
        label={t('common.offline.label')}
        detail={detail ?? t('common.offline.detail')}
      />
    )
  );
}
