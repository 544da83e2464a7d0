import { TurboModuleRegistry } from 'react-native';

const nativeModule = { clearStorage: jest.fn(), getValues: jest.fn(), setValues: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
const storage = jest.requireActual('./storage').createDeviceStorage();

it.each(['settings', 'cache', 'outbox'])(
  'clears %s without touching another database',
  async name => {
    nativeModule.clearStorage.mockClear();

    await storage[name].clear();

    expect(nativeModule.clearStorage.mock.calls).toEqual([[name]]);
  }
);

it('maps a missing key to null', async () => {
  nativeModule.getValues.mockResolvedValue([{ key: 'account', value: null }]);

  expect(await storage.settings.getItem('account')).toBeNull();
});

it('rejects when the native write fails', async () => {
  nativeModule.setValues.mockRejectedValue(new Error('database or disk is full'));

  await expect(storage.outbox.setItem('key', '{}')).rejects.toThrow('disk is full');
});
