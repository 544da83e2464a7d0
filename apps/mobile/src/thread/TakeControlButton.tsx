import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineTooltip } from '../session/OfflineTooltip';
import { useIsOffline } from '../session/sessionContext';
import { Button } from '../ui/Button';
import { useTakeControl } from './useTakeControl';

export function TakeControlButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const takeControl = useTakeControl(conversation);
  return (
    <OfflineTooltip>
      <Button
        variant="secondary"
        icon="hand-back-right-outline"
        label={t('thread.control.take')}
        isBusy={takeControl.isBusy}
        isDisabled={isOffline}
        onPress={takeControl.run}
      />
    </OfflineTooltip>
  );
}
