import type { Clipboard } from '@baton/mobile/src/native/clipboard';
import type { Device } from '@baton/mobile/src/native/device';
import type { LifecycleState } from '@baton/mobile/src/native/lifecycle';

import { createFakeCamera, createFakeImageEditor, type FakeCamera } from './camera';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeFiles } from './files';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createObservable, type Observable } from './observable';
import { createFakeSecureStorage, createFakeStorage, type FakeDisk } from './storage';

export interface FakeDevice extends Device {
  disk: FakeDisk;
  camera: FakeCamera;
  clipboard: Clipboard & { getText: () => string };
  clock: FakeClock;
  lifecycle: Observable<LifecycleState>;
  network: FakeNetwork;
}

export function createFakeDevice(disk: FakeDisk = {}, fetchFile = fetch): FakeDevice {
  const clipboardText = createObservable('');
  const network = createFakeNetwork();
  return {
    name: 'Browser preview',
    disk,
    camera: createFakeCamera(),
    clipboard: { copyText: clipboardText.setState, getText: clipboardText.getState },
    clock: createFakeClock(),
    files: createFakeFiles(disk, network, fetchFile),
    imageEditor: createFakeImageEditor(),
    lifecycle: createObservable<LifecycleState>('active'),
    network,
    secureStorage: createFakeSecureStorage(disk),
    storage: {
      settings: createFakeStorage(disk, 'settings'),
      cache: createFakeStorage(disk, 'cache'),
      outbox: createFakeStorage(disk, 'outbox'),
    },
  };
}
