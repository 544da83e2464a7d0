import { Platform } from 'react-native';

import { systemBiometrics } from './biometrics';
import { systemCamera } from './camera';
import { systemClipboard } from './clipboard';
import { systemClock } from './clock';
import { createDatePicker } from './datePicker';
import type { Device } from './device';
import { createDeviceFiles } from './files';
import { systemImageEditor } from './imageEditor';
import { createLauncher } from './launcher';
import { appLifecycle } from './lifecycle';
import { systemLocales } from './locales';
import { systemMediaPlayer } from './mediaPlayer';
import { createNetworkMonitor } from './network';
import { createNotifeePushGateway } from './notifeePushGateway';
import { keychainStorage } from './secureStorage';
import { createDeviceStorage } from './storage';

export function createNativeDevice(): Device {
  const storage = createDeviceStorage();
  return {
    name: Platform.OS === 'android' ? Platform.constants.Model : `iOS ${Platform.Version}`,
    biometrics: systemBiometrics,
    camera: systemCamera,
    clipboard: systemClipboard,
    clock: systemClock,
    datePicker: createDatePicker(Platform.OS),
    files: createDeviceFiles(),
    imageEditor: systemImageEditor,
    launcher: createLauncher(Platform.OS),
    lifecycle: appLifecycle,
    locales: systemLocales,
    mediaPlayer: systemMediaPlayer,
    network: createNetworkMonitor(),
    push: createNotifeePushGateway(storage.settings),
    secureStorage: keychainStorage,
    storage,
  };
}
