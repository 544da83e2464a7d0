import { Platform } from 'react-native';

import { systemClipboard } from './clipboard';
import { systemClock } from './clock';
import type { Device } from './device';
import { appLifecycle } from './lifecycle';
import { createNetworkMonitor } from './network';
import { keychainStorage } from './secureStorage';
import { createDeviceStorage } from './storage';

export function createNativeDevice(): Device {
  return {
    name: Platform.OS === 'android' ? Platform.constants.Model : `iOS ${Platform.Version}`,
    clipboard: systemClipboard,
    clock: systemClock,
    lifecycle: appLifecycle,
    network: createNetworkMonitor(),
    secureStorage: keychainStorage,
    storage: createDeviceStorage(),
  };
}
