import type { Conversation } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { takeControl } from '../api/conversations';
import { isAssignedToColleague } from '../rules/permissions';
import { useCurrentMember, useMemberName, useSession } from '../session/sessionContext';
import { type Action, useAction } from '../session/useAction';
import { mergeRows } from '../state/store';
import { useConfirmation } from '../ui/confirmation';

/** Asks first if the conversation is assigned to a colleague. */
export function useTakeControl(conversation: Conversation): Action {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const member = useCurrentMember();
  const name = useMemberName(conversation.assignee_id);
  const requestConfirmation = useConfirmation();

  function confirmTakeover(): Promise<boolean> {
    return requestConfirmation({
      title: t('thread.control.confirmTitle', { name }),
      message: t('thread.control.confirmMessage', { name }),
      confirmLabel: t('thread.control.take'),
    });
  }

  return useAction(async () => {
    if (!isAssignedToColleague(conversation, member) || (await confirmTakeover())) {
      mergeRows(store, 'conversations', [
        await takeControl(api, conversation.id, conversation.assignee_id),
      ]);
    }
  });
}
