import { createContext } from 'react';

import { useRequiredContext } from '../ui/useRequiredContext';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { DeviceFiles } from './files';
import type { ImageEditor } from './imageEditor';
import type { Launcher } from './launcher';
import type { AppLifecycle } from './lifecycle';
import type { DeviceLocales } from './locales';
import type { MediaPlayer } from './mediaPlayer';
import type { NetworkMonitor } from './network';
import type { PushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';
import type { DeviceStorage } from './storage';

/** Every device feature. Only createNativeDevice imports the adapters; other code imports types. */
export interface Device {
  /** Identifies this device in the console's list of sessions. */
  name: string;
  biometrics: Biometrics;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  datePicker: DatePicker;
  files: DeviceFiles;
  imageEditor: ImageEditor;
  launcher: Launcher;
  lifecycle: AppLifecycle;
  locales: DeviceLocales;
  mediaPlayer: MediaPlayer;
  network: NetworkMonitor;
  push: PushGateway;
  secureStorage: SecureStorage;
  storage: DeviceStorage;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
