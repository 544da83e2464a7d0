import { AppState } from 'react-native';

import { appLifecycle } from './lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('maps the status %s to %s', (status, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

it.each([
  ['active', 'active'],
  ['background', 'background'],
  [null, 'inactive'],
])('maps the initial status %s to %s', (status, expected) => {
  AppState.currentState = status;

  expect(appLifecycle.getState()).toBe(expected);
});
