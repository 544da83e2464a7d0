import { TurboModuleRegistry } from 'react-native';

const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};
// Only the native module is replaced, so the library's own JavaScript builds the arguments.
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const { keychainStorage } = jest.requireActual('./secureStorage');

it.each([
  [{ username: 'session', password: 'token' }, 'token'],
  [false, null],
])('maps the keychain result %j to %j', async (result, expected) => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValue(result);

  expect(await keychainStorage.getSessionToken()).toBe(expected);
});

it('stores the token so that it cannot move to another device', async () => {
  await keychainStorage.setSessionToken('token');

  const [options, , password] = nativeModule.setGenericPasswordForOptions.mock.lastCall;
  expect(password).toBe('token');
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

it('deletes the entry that it stored', async () => {
  await keychainStorage.setSessionToken('token');
  const [{ service }] = nativeModule.setGenericPasswordForOptions.mock.lastCall;

  await keychainStorage.deleteSessionToken();

  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service });
});
