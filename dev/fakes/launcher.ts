import type { Launcher } from '@baton/mobile/src/native/launcher';

import { createObservable, type Observable } from './observable';

export interface FakeLauncher extends Launcher {
  /** Whether another app accepts links, locations and files. */
  hasApp: Observable<boolean>;
  /** The URL or file title that was opened last. */
  lastTarget: Observable<string | null>;
}

export function createFakeLauncher(): FakeLauncher {
  const hasApp = createObservable(true);
  const lastTarget = createObservable<string | null>(null);

  function openTarget(target: string): Promise<boolean> {
    if (hasApp.getState()) {
      lastTarget.setState(target);
    }
    return Promise.resolve(hasApp.getState());
  }

  return {
    hasApp,
    lastTarget,
    openUrl: openTarget,
    openMap: (latitude, longitude) => openTarget(`geo:${latitude},${longitude}`),
    openFile: file => openTarget(file.title),
  };
}
