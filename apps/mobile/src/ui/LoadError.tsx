import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

const ICONS = {
  offline: 'cloud-off-outline',
  loadFailed: 'alert-circle-outline',
  notFound: 'file-question-outline',
} as const;

export type LoadErrorKind = keyof typeof ICONS;

interface LoadErrorProps {
  kind: LoadErrorKind;
  onRetry: () => void;
}

export function LoadError({ kind, onRetry }: LoadErrorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[kind]}
      tone={kind === 'loadFailed' ? 'danger' : 'neutral'}
      title={t(`common.${kind}.title`)}
      message={t(`common.${kind}.message`)}
      action={kind === 'notFound' ? undefined : { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
