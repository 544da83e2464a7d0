import type { ReactNode } from 'react';

import type { FakeDevice } from '../../fakes/device';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

export function SystemSection({ device }: { device: FakeDevice }): ReactNode {
  return (
    <PanelSection title="System">
      <PanelCheckbox label="Airplane mode" state={device.network.airplaneMode} />
      <PanelSelect
        label="App state"
        state={device.lifecycle}
        labelByValue={{ active: 'Foreground', inactive: 'App switcher', background: 'Background' }}
      />
      <button onClick={() => device.simulateBackground({ minutes: 2 })}>
        Background for 2 minutes
      </button>
      <button onClick={() => location.reload()}>Restart the app</button>
    </PanelSection>
  );
}
