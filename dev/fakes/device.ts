import type { Clipboard } from '@baton/mobile/src/native/clipboard';
import type { Device } from '@baton/mobile/src/native/device';
import type { LifecycleState } from '@baton/mobile/src/native/lifecycle';
import type { DurationLike } from 'luxon';

import { createFakeBiometrics, type FakeBiometrics } from './biometrics';
import { createFakeCamera, createFakeImageEditor, type FakeCamera } from './camera';
import { createFakeClock, type FakeClock } from './clock';
import { fakeDatePicker } from './datePicker';
import { createFakeFiles } from './files';
import { createFakeLauncher, type FakeLauncher } from './launcher';
import { createFakeMediaPlayer, type FakeMediaPlayer } from './mediaPlayer';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createObservable, type Observable } from './observable';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { createFakeSecureStorage, createFakeStorage, type FakeDisk } from './storage';

export interface FakeDevice extends Device {
  disk: FakeDisk;
  /** Leaves the app, shifts the clock by `duration`, and returns to the app. */
  simulateBackground: (duration: DurationLike) => void;
  biometrics: FakeBiometrics;
  camera: FakeCamera;
  clipboard: Clipboard & { getText: () => string };
  clock: FakeClock;
  launcher: FakeLauncher;
  lifecycle: Observable<LifecycleState>;
  mediaPlayer: FakeMediaPlayer;
  network: FakeNetwork;
  push: FakePushGateway;
}

export function createFakeDevice(disk: FakeDisk = {}, fetchFile = fetch): FakeDevice {
  const clipboardText = createObservable('');
  const network = createFakeNetwork(disk);
  const clock = createFakeClock();
  const lifecycle = createObservable<LifecycleState>('active');
  return {
    name: 'Browser preview',
    disk,
    simulateBackground(duration) {
      lifecycle.setState('background');
      clock.shiftTime(duration);
      lifecycle.setState('active');
    },
    biometrics: createFakeBiometrics(),
    camera: createFakeCamera(),
    clipboard: { copyText: clipboardText.setState, getText: clipboardText.getState },
    clock,
    files: createFakeFiles(disk, network, fetchFile),
    imageEditor: createFakeImageEditor(),
    datePicker: fakeDatePicker,
    launcher: createFakeLauncher(),
    lifecycle,
    locales: { listPreferred: () => ['en-US'] },
    mediaPlayer: createFakeMediaPlayer(),
    network,
    push: createFakePushGateway(disk, lifecycle),
    secureStorage: createFakeSecureStorage(disk),
    storage: {
      settings: createFakeStorage(disk, 'settings'),
      cache: createFakeStorage(disk, 'cache'),
      outbox: createFakeStorage(disk, 'outbox'),
    },
  };
}
