import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tooltip } from '../ui/Tooltip';
import { useIsOffline } from './sessionContext';

/** Wraps controls that are disabled offline. */
export function OfflineTooltip({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Tooltip text={t('common.offline.tooltip')}>{children}</Tooltip>
  ) : (
    children
  );
}
