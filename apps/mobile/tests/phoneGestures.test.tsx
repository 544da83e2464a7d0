import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform, RefreshControl } from 'react-native';

import { buildConversation } from './support/builders';
import { createDeferred, createSignedInEnvironment } from './support/environment';
import { applyChange, pressButton, renderApp, renderThread } from './support/renderApp';

let environment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
});

describe('pull to refresh in the Inbox', () => {
  beforeEach(async () => {
    environment.server.saveRow('conversations', buildConversation());
    await renderApp(environment);
  });

  // A RefreshControl has no role or label to query.
  function getRefreshProps() {
    return screen.UNSAFE_getByType(RefreshControl).props;
  }

  it('shows the spinner until the new rows arrive', async () => {
    const response = createDeferred();
    environment.server.setRoute('GET /conversations', () => response.promise);

    await applyChange(getRefreshProps().onRefresh);
    expect(getRefreshProps().refreshing).toBe(true);

    const results = [buildConversation({ customer_name: 'Tom Becker' })];
    await applyChange(() => response.resolve({ results, next: null }));
    expect(getRefreshProps().refreshing).toBe(false);
    expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
  });

  describe('offline', () => {
    beforeEach(async () => {
      await applyChange(() => environment.device.network.setHasNetwork(false));
      await applyChange(getRefreshProps().onRefresh);
    });

    it('stops the spinner', () => {
      expect(getRefreshProps().refreshing).toBe(false);
    });

    it('keeps the rows', () => {
      expect(screen.getByText('Lucía Fernández')).toBeOnTheScreen();
    });
  });
});

if (Platform.OS === 'android') {
  describe('the Back button', () => {
    beforeEach(() => renderThread(environment));

    function pressBack() {
      return applyChange(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    function isThreadOpen() {
      return screen.queryByRole('button', { name: 'More actions' }) !== null;
    }

    it('leaves the thread', async () => {
      await pressBack();

      expect(isThreadOpen()).toBe(false);
    });

    it('closes an open sheet first', async () => {
      await pressButton('More actions');

      await pressBack();

      expect(screen.queryByText('Close conversation')).toBeNull();
      expect(isThreadOpen()).toBe(true);
    });

    it('leaves the app from the Lock screen, and keeps the hidden thread open', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      const { lock, preferences } = environment.account;
      await applyChange(() => preferences.updateValues({ isLockEnabled: true }));

      await pressBack();
      await applyChange(lock.recordVerification);

      expect(exitApp).toHaveBeenCalled();
      expect(isThreadOpen()).toBe(true);
    });
  });
}
