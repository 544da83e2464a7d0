import type { ReactNode } from 'react';

import type { FakeCamera } from '../../fakes/camera';
import { PanelCheckbox, PanelSection, useObservable } from './controls';

export function CameraSection({ camera }: { camera: FakeCamera }): ReactNode {
  const settingsOpenCount = useObservable(camera.settingsOpenCount);
  return (
    <PanelSection title="Camera">
      <PanelCheckbox label="Camera allowed" state={camera.isPermissionGranted} />
      {settingsOpenCount > 0 && <output>Requests to open settings: {settingsOpenCount}</output>}
    </PanelSection>
  );
}
