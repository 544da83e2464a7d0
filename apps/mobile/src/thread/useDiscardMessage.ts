import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '../session/useAction';
import { useConfirmation } from '../ui/confirmation';

/** Runs `discardMessage` once the member confirms. */
export function useDiscardMessage(discardMessage: () => Promise<void>): Action {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('thread.message.discardTitle'),
      message: t('thread.message.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardMessage();
    }
  });
}
