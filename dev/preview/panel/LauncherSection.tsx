import type { ReactNode } from 'react';

import type { FakeLauncher } from '../../fakes/launcher';
import { PanelCheckbox, PanelSection, useObservable } from './controls';

export function LauncherSection({ launcher }: { launcher: FakeLauncher }): ReactNode {
  const lastTarget = useObservable(launcher.lastTarget);
  return (
    <PanelSection title="Other apps">
      <PanelCheckbox label="An app opens links and files" state={launcher.hasApp} />
      {lastTarget && <output style={{ overflowWrap: 'anywhere' }}>Opened {lastTarget}</output>}
    </PanelSection>
  );
}
