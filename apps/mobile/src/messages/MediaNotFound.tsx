import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DarkScreen } from '../photos/DarkScreen';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/StackHeader';

/** Replaces a full-screen photo or video whose message has been deleted. */
export function MediaNotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <DarkScreen>
      <StackHeader />
      <EmptyState
        icon="image-off-outline"
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    </DarkScreen>
  );
}
