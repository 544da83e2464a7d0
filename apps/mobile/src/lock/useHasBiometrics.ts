import { useEffect, useState } from 'react';

import { useDevice } from '../native/device';
import { useLifecycleState } from '../native/useLifecycleState';

/** Checks again on return to the app, since enrolment changes in the system's settings. */
export function useHasBiometrics(): boolean {
  const { biometrics } = useDevice();
  const isActive = useLifecycleState() === 'active';
  const [hasBiometrics, setHasBiometrics] = useState(true);

  useEffect(() => {
    if (isActive) {
      void biometrics.isAvailable('biometrics').then(setHasBiometrics);
    }
  }, [biometrics, isActive]);

  return hasBiometrics;
}
