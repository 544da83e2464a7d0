import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../native/device';
import { useAccount, usePreference } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { SwitchRow } from '../ui/SwitchRow';
import { showToast } from '../ui/toast';
import { useIsPermissionDenied, usePushService } from './pushContext';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAccount();
  const pushService = usePushService();
  const isDenied = useIsPermissionDenied();
  const isEnabled = usePreference('areNotificationsEnabled');
  const openSettings = useAction(useDevice().push.openSettings);

  const update = useAction(async (areNotificationsEnabled: boolean) => {
    await preferences.updateValues({ areNotificationsEnabled });
    if (areNotificationsEnabled && !(await pushService.requestPermission())) {
      const action = { label: t('push.openSettings'), onPress: openSettings.run };
      showToast(t('push.allowInSettings'), { isError: true, action });
    }
  });

  return (
    <SwitchRow
      icon="bell-outline"
      title={t('push.title')}
      subtitle={t(isDenied ? 'push.blocked' : 'push.scope')}
      value={isEnabled && !isDenied}
      onChange={update.run}
    />
  );
}
