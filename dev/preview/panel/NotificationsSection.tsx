import type { ReactNode } from 'react';

import type { FakeDevice } from '../../fakes/device';
import { PanelCheckbox, PanelSection, useObservable } from './controls';

const FOREIGN_TARGET = { orgId: 'unknown-organization', conversationId: 'unknown-conversation' };

export function NotificationsSection({ device: { push } }: { device: FakeDevice }): ReactNode {
  const notifications = useObservable(push.notifications);
  return (
    <PanelSection title="Notifications">
      <PanelCheckbox label="Notifications allowed" state={push.isPermitted} />
      {notifications.map(({ id, title, body, target }) => (
        <button key={id} onClick={() => push.tapNotification(target)}>
          Tap “{title}: {body}”
        </button>
      ))}
      <button onClick={() => push.tapNotification(FOREIGN_TARGET)}>
        Tap one for a foreign organization
      </button>
    </PanelSection>
  );
}
