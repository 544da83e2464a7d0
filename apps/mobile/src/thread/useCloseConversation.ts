import { useTranslation } from 'react-i18next';

import { closeConversation, reopenConversation } from '../api/conversations';
import type { Action } from '../session/useAction';
import { useRowMutation } from '../session/useRowMutation';
import { showToast } from '../ui/toast';

/** Closes a conversation, and offers Undo. */
export function useCloseConversation(onClosed?: () => void): Action<[conversationId: string]> {
  const { t } = useTranslation();
  const reopen = useRowMutation('conversations', reopenConversation);
  return useRowMutation('conversations', closeConversation, ({ id }) => {
    showToast(t('thread.closed.toast'), {
      action: { label: t('common.undo'), onPress: () => reopen.run(id) },
    });
    onClosed?.();
  });
}
