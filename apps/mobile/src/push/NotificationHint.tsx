import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../native/device';
import { useAccount, usePreference } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsPermissionDenied } from './pushContext';

export function NotificationHint(): ReactNode {
  const { t } = useTranslation();
  const isDenied = useIsPermissionDenied();
  const isEnabled = usePreference('areNotificationsEnabled');
  const isDismissed = usePreference('isNotificationHintDismissed');
  const openSettings = useAction(useDevice().push.openSettings);
  const update = useAction(useAccount().preferences.updateValues);

  if (!isDenied || !isEnabled || isDismissed) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Card>
        <View style={styles.row}>
          <Touchable onPress={() => openSettings.run()} style={styles.message}>
            <Icon name="bell-off-outline" color="warning" />
            <Text variant="detail" style={styles.text}>
              {t('push.hint')}{' '}
              <Text variant="detailStrong" color="accent">
                {t('push.openSettings')}
              </Text>
            </Text>
          </Touchable>
          <IconButton
            variant="subtle"
            icon="close"
            label={t('push.dismissHint')}
            onPress={() => update.run({ isNotificationHintDismissed: true })}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { alignItems: 'center', flexDirection: 'row' },
  message: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
