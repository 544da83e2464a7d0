import { useTranslation } from 'react-i18next';

import type { ApiClient } from '../api/client';
import { ignoreErrorCode } from '../api/errors';
import { mergeChanges } from '../state/tables';
import { useConfirmation } from '../ui/confirmation';
import { showToast } from '../ui/toast';
import { useSession } from './sessionContext';

/** Returns a function that asks, deletes the row, and resolves to whether it did. */
export function useRowDeletion(
  resource: 'leads' | 'notes' | 'tasks',
  deleteRow: (api: ApiClient, id: string) => Promise<void>
): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const requestConfirmation = useConfirmation();

  return async id => {
    const isConfirmed = await requestConfirmation({
      title: t(`${resource}.deletion.question`),
      message: t('forms.deletionWarning'),
      confirmLabel: t('forms.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await ignoreErrorCode('not_found', deleteRow(api, id));
      store.setState(state => mergeChanges(state, [{ resource, row_id: id, row: null }]));
      showToast(t(`${resource}.deletion.done`));
    }
    return isConfirmed;
  };
}
