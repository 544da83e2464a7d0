import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganizationState, useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { clearComposer, selectComposer, updateComposer } from '../state/composers';
import { ComposerInput } from './ComposerInput';

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { store, outbox } = useSession();
  const conversationId = conversation.id;
  const { text } = useOrganizationState(state => selectComposer(state, conversationId));

  const send = useAction(async () => {
    await outbox.enqueueMessage({ conversationId, body: text.trim() });
    clearComposer(store, conversationId, text);
  });

  return (
    <ComposerInput
      label={t('thread.composer.label')}
      text={text}
      onChangeText={newText => updateComposer(store, conversationId, { text: newText })}
      canSend={text.trim() !== ''}
      onSend={send.run}
    />
  );
}
