import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../account/useSignOut';
import { formatServerUrl } from '../rules/serverUrl';
import { usePreference } from '../session/accountContext';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/confirmation';

/** For a member whose prompts all fail, or who has no password. */
export function LockRecoveryButton(): ReactNode {
  const { t } = useTranslation();
  const address = `${formatServerUrl(usePreference('serverUrl'))}/console`;
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();

  async function offerSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('lock.recovery.title'),
      message: t('lock.recovery.message', { address }),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) {
      signOut.run();
    }
  }

  return (
    <Button
      variant="subtle"
      label={t('lock.recovery.open')}
      isBusy={signOut.isBusy}
      onPress={() => void offerSignOut()}
    />
  );
}
