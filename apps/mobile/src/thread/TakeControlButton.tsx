import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineActionButton } from '../session/OnlineActionButton';
import { useTakeControl } from './useTakeControl';

export function TakeControlButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const takeControl = useTakeControl(conversation);
  return (
    <OnlineActionButton
      icon="hand-back-right-outline"
      label={t('thread.control.take')}
      action={takeControl}
    />
  );
}
