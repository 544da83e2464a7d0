import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../ui/confirmation';
import type { ConfirmDiscard } from './account';

export function useUnsentConfirmation(action: 'switch' | 'signOut'): ConfirmDiscard {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return useCallback(
    count =>
      requestConfirmation({
        title: t('account.unsent.title', { count }),
        message: t('account.unsent.message'),
        confirmLabel: t(`account.unsent.${action}`),
        cancelLabel: t('account.unsent.stay'),
        isDestructive: true,
      }),
    [action, requestConfirmation, t]
  );
}
