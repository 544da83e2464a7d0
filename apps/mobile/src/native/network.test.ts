import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

beforeEach(() => jest.clearAllMocks());

it.each([
  // With the probe off, iOS always reports isInternetReachable as false.
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('maps %j to hasNetwork %s', (state, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it("turns off the library's probe of a third-party host", () => {
  createNetworkMonitor();

  expect(jest.mocked(configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reads the network state again on return to the foreground', () => {
  createNetworkMonitor();

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
