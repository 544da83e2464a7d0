import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../ui/Button';
import { OfflineTooltip } from './OfflineTooltip';
import { useIsOffline } from './sessionContext';

interface OnlineActionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'icon' | 'label' | 'variant'
> {
  action: { isBusy: boolean; run: () => void };
}

/** A button for an action that needs the server. Offline, it is disabled and says why. */
export function OnlineActionButton({ action, ...props }: OnlineActionButtonProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <OfflineTooltip>
      <Button
        variant="secondary"
        {...props}
        isBusy={action.isBusy}
        isDisabled={isOffline}
        onPress={action.run}
      />
    </OfflineTooltip>
  );
}
