import { NativeModules, Platform } from 'react-native';

const LABELS = { title: 'Desbloquear', cancel: 'Cancelar', usePasscode: 'Usar código' };

const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
// The library reads its native module while it loads.
NativeModules.ReactNativeBiometrics = nativeModule;
const { systemBiometrics } = jest.requireActual('./biometrics');

afterEach(() => jest.restoreAllMocks());

describe('showPrompt', () => {
  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'User cancellation' }, 'cancelled'],
  ])('maps %j to %s', async (result, expected) => {
    nativeModule.simplePrompt.mockResolvedValue(result);

    expect(await systemBiometrics.showPrompt('biometrics', LABELS)).toBe(expected);
  });

  it('maps a rejection to failed', async () => {
    nativeModule.simplePrompt.mockRejectedValue(new Error('Too many attempts. Try again later.'));

    expect(await systemBiometrics.showPrompt('biometrics', LABELS)).toBe('failed');
  });

  it.each([
    ['biometrics', false],
    ['passcode', true],
  ])('shows a %s prompt with allowDeviceCredentials %s', async (method, allowDeviceCredentials) => {
    await systemBiometrics.showPrompt(method, LABELS);

    expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith({
      allowDeviceCredentials,
      promptMessage: 'Desbloquear',
      cancelButtonText: 'Cancelar',
      fallbackPromptMessage: 'Usar código',
    });
  });
});

describe('isAvailable', () => {
  it('does not count a passcode as enrolment', async () => {
    nativeModule.isSensorAvailable.mockImplementation(async ({ allowDeviceCredentials }) => ({
      available: allowDeviceCredentials,
    }));

    expect(await systemBiometrics.isAvailable('biometrics')).toBe(false);
  });

  it('maps a rejection to false', async () => {
    nativeModule.isSensorAvailable.mockRejectedValue(new Error('Error detecting biometrics'));

    expect(await systemBiometrics.isAvailable('biometrics')).toBe(false);
  });

  it.each([
    ['android', 29, false],
    ['android', 30, true],
    ['ios', '15.1', true],
  ])('on %s %s reports the passcode prompt as %s', async (platform, version, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    nativeModule.isSensorAvailable.mockResolvedValue({ available: true });

    expect(await systemBiometrics.isAvailable('passcode')).toBe(expected);
  });
});
