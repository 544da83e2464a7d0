import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, usePreference } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { SwitchRow } from '../ui/SwitchRow';
import { showToast } from '../ui/toast';
import { useHasBiometrics } from './useHasBiometrics';
import { useSystemPrompt } from './useSystemPrompt';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const { lock, preferences } = useAccount();
  const isEnabled = usePreference('isLockEnabled');
  const hasBiometrics = useHasBiometrics();
  const showPrompt = useSystemPrompt(t('lock.setting.prompt'));

  // A successful prompt comes first, so that nobody turns on a lock that they cannot open.
  async function enableLock(): Promise<void> {
    const result = await showPrompt('biometrics');
    if (result === 'success') {
      lock.recordVerification();
      await preferences.updateValues({ isLockEnabled: true });
    } else if (result === 'failed') {
      showToast(t('lock.setting.failed'), { isError: true });
    }
  }

  const update = useAction((shouldEnable: boolean) =>
    shouldEnable ? enableLock() : preferences.updateValues({ isLockEnabled: false })
  );

  return (
    <SwitchRow
      icon="fingerprint"
      title={t('lock.setting.title')}
      subtitle={t(hasBiometrics ? 'lock.setting.subtitle' : 'lock.setting.unavailable')}
      value={isEnabled}
      onChange={update.run}
      isDisabled={!hasBiometrics && !isEnabled}
    />
  );
}
