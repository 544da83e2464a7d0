import { createFakeStorage } from '../../../dev/fakes/storage';
import { createPreferences } from '../src/session/preferences';
import { advanceTime, createDeferred } from './support/environment';

it('stores the newest values when an earlier write is slow', async () => {
  const storage = createFakeStorage({}, 'settings');
  const slowWrite = createDeferred();
  const setItem = jest
    .fn(storage.setItem)
    .mockImplementationOnce((key, json) =>
      slowWrite.promise.then(() => storage.setItem(key, json))
    );
  const preferences = createPreferences({ ...storage, setItem }, '');

  void preferences.updateValues({ appearance: 'dark' });
  void preferences.updateValues({ isLockEnabled: true });
  slowWrite.resolve();
  await advanceTime(0);

  expect(JSON.parse(await storage.getItem('preferences')).isLockEnabled).toBe(true);
});
