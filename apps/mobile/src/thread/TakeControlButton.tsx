import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineActionButton } from '../session/OnlineActionButton';
import { useTakeControl } from './useTakeControl';

interface TakeControlButtonProps {
  conversation: Conversation;
  variant?: 'secondary' | 'link';
}

export function TakeControlButton({
  conversation,
  variant = 'secondary',
}: TakeControlButtonProps): ReactNode {
  const { t } = useTranslation();
  const takeControl = useTakeControl(conversation);
  return (
    <OnlineActionButton
      variant={variant}
      icon="hand-back-right-outline"
      label={t('thread.control.take')}
      action={takeControl}
    />
  );
}
