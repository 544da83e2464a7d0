import { buildTokenStyleSheet } from '@baton/design/src/css';
import type { ReactNode } from 'react';

import type { FakeDevice } from '../../fakes/device';
import { BiometricPrompt, BiometricsSection } from './BiometricsSection';
import { CameraSection } from './CameraSection';
import { LauncherSection } from './LauncherSection';
import { NotificationsSection } from './NotificationsSection';
import { SystemSection } from './SystemSection';

/** Drives the device fakes. Its styles are in index.html. */
export function DevicePanel({ device }: { device: FakeDevice }): ReactNode {
  return (
    <>
      <style>{buildTokenStyleSheet()}</style>
      <aside aria-label="Simulated device">
        <h2>Simulated device</h2>
        <SystemSection device={device} />
        <BiometricsSection device={device} />
        <CameraSection camera={device.camera} />
        <NotificationsSection device={device} />
        <LauncherSection launcher={device.launcher} />
      </aside>
      <BiometricPrompt device={device} />
    </>
  );
}
