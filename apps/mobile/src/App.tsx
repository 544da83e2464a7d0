import { palettes } from '@baton/design';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { i18n } from './i18n/i18n';
import { LockGate } from './lock/LockGate';
import { type Device, DeviceContext } from './native/device';
import { RootNavigator } from './navigation/RootNavigator';
import { PushContext } from './push/pushContext';
import type { PushService } from './push/pushService';
import { LockScreen } from './screens/LockScreen';
import type { Account } from './session/account';
import { AccountContext } from './session/accountContext';
import { ThemeContext } from './ui/theme';

interface AppProps {
  account: Account;
  device: Device;
  push: PushService;
}

export function App({ account, device, push }: AppProps): ReactNode {
  const appearance = useStore(account.preferences.store, values => values.appearance);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance === 'system' ? systemThemeName : appearance;
  const backgroundColor = palettes[themeName].background;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={themeName}>
              <DeviceContext value={device}>
                <AccountContext value={account}>
                  <LockGate lockScreen={<LockScreen />}>
                    <PushContext value={push}>
                      <RootNavigator />
                    </PushContext>
                  </LockGate>
                </AccountContext>
              </DeviceContext>
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
