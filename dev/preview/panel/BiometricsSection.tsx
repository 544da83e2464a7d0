import type { ReactNode } from 'react';

import type { FakeDevice } from '../../fakes/device';
import { PanelCheckbox, PanelSection, PanelSelect, useObservable } from './controls';

export function BiometricsSection({ device }: { device: FakeDevice }): ReactNode {
  const { availability, nextResult } = device.biometrics;
  return (
    <PanelSection title="Biometrics">
      <PanelCheckbox label="Biometrics enrolled" state={availability.biometrics} />
      <PanelCheckbox label="Passcode prompt available" state={availability.passcode} />
      <PanelSelect
        label="Prompt result"
        state={nextResult}
        labelByValue={{
          ask: 'Ask each time',
          success: 'Match',
          failed: 'No match',
          cancelled: 'Dismiss',
        }}
      />
    </PanelSection>
  );
}

/** Replaces the system's prompt, so it shows at every viewport width. */
export function BiometricPrompt({ device }: { device: FakeDevice }): ReactNode {
  const prompt = useObservable(device.biometrics.openPrompt);
  return (
    prompt && (
      <dialog open aria-label={`Simulated ${prompt.method} prompt`}>
        <small>Simulated {prompt.method} prompt</small>
        <p>{prompt.title}</p>
        <div>
          <button onClick={() => prompt.submitResult('success')}>Match</button>
          <button onClick={() => prompt.submitResult('failed')}>No match</button>
          <button onClick={() => prompt.submitResult('cancelled')}>Dismiss</button>
        </div>
      </dialog>
    )
  );
}
