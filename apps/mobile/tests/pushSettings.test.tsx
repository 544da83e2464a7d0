import { screen } from '@testing-library/react-native';

import { createEnvironment, CREDENTIALS, restartProcess } from './support/environment';
import { findNotificationSocket } from './support/notifications';
import { applyChange, pressButton, pressElement, renderApp } from './support/renderApp';

const HINT = /Notifications are off, so you may miss customers/;

async function renderInbox({ isPermitted }) {
  const environment = createEnvironment();
  environment.device.push.isPermitted.setState(isPermitted);
  await environment.account.signIn(CREDENTIALS);
  await renderApp(environment);
  return environment;
}

async function toggleSwitch() {
  await pressElement(screen.getByText('Settings'));
  await pressElement(screen.getByRole('switch', { name: /Notifications/ }));
}

describe('Inbox hint', () => {
  it('is absent while notifications are permitted', async () => {
    await renderInbox({ isPermitted: true });

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('opens the system settings', async () => {
    const { device } = await renderInbox({ isPermitted: false });

    await pressButton(HINT);

    expect(device.push.isSettingsOpen.getState()).toBe(true);
  });

  it('disappears when the member returns with the permission granted', async () => {
    const { device } = await renderInbox({ isPermitted: false });

    await applyChange(() => device.lifecycle.setState('background'));
    device.push.isPermitted.setState(true);
    await applyChange(() => device.lifecycle.setState('active'));

    expect(screen.queryByText(HINT)).toBeNull();
    expect(device.push.registeredToken.getState()).not.toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const environment = await renderInbox({ isPermitted: false });
    await pressButton('Dismiss');
    screen.unmount();

    const restarted = await restartProcess(environment);
    restarted.device.push.isPermitted.setState(false);
    await renderApp(restarted);

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('Settings switch', () => {
  it('stops delivery when it is turned off', async () => {
    const environment = await renderInbox({ isPermitted: true });

    await toggleSwitch();

    expect(environment.server.listRequests('DELETE /device-tokens/device')).toHaveLength(1);
    expect(environment.device.push.registeredToken.getState()).toBeNull();
    expect(findNotificationSocket(environment)).toBeUndefined();
  });

  it('offers the system settings when the permission is denied', async () => {
    const { device } = await renderInbox({ isPermitted: false });

    await toggleSwitch();
    await pressButton('Open settings');

    expect(device.push.isSettingsOpen.getState()).toBe(true);
  });
});
