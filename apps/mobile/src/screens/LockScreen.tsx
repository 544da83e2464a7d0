import { spacing } from '@baton/design';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { LockRecoveryButton } from '../lock/LockRecoveryButton';
import { PasswordUnlockForm } from '../lock/PasswordUnlockForm';
import { useHasBiometrics } from '../lock/useHasBiometrics';
import { useUnlock } from '../lock/useUnlock';
import { Button } from '../ui/Button';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { useBackHandler } from '../ui/useBackHandler';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { method, hasFailed, prompt } = useUnlock();
  const hasBiometrics = useHasBiometrics();
  // Without these two, keystrokes and Back would reach the hidden screen.
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(() => BackHandler.exitApp());

  return (
    <Screen>
      <ScrollContent style={styles.content}>
        <View style={styles.message}>
          <Logo />
          <Text role="heading" variant="heading" style={styles.title}>
            {t('lock.title')}
          </Text>
          <Text aria-live="polite" color="textMuted" style={styles.instruction}>
            {t(hasFailed ? `lock.afterFailure.${method}` : 'lock.subtitle')}
          </Text>
        </View>
        {method === 'password' ? (
          <PasswordUnlockForm />
        ) : (
          <Button
            icon={method === 'passcode' ? 'dialpad' : 'fingerprint'}
            label={t(method === 'passcode' ? 'lock.usePasscode' : 'lock.unlock')}
            onPress={prompt.run}
          />
        )}
        {method === 'password' && hasBiometrics && (
          <Button variant="link" label={t('lock.retryBiometrics')} onPress={prompt.run} />
        )}
        {hasFailed && <LockRecoveryButton />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  message: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  instruction: { textAlign: 'center' },
});
