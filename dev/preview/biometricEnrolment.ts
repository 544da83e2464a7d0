import { flushSync } from 'react-dom';

import type { FakeDevice } from '../fakes/device';

/** On a phone, the member leaves the app to change enrolment, and the app checks on their return. */
export function leaveAppOnEnrolmentChange({ biometrics, lifecycle }: FakeDevice): void {
  biometrics.availability.biometrics.subscribe(() => {
    const previousState = lifecycle.getState();
    // React would otherwise batch both changes, and see neither.
    flushSync(() => lifecycle.setState('inactive'));
    lifecycle.setState(previousState);
  });
}
