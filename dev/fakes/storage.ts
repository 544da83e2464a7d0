import type { SecureStorage } from '@baton/mobile/src/native/secureStorage';
import type { KeyValueStorage } from '@baton/mobile/src/native/storage';

/** Holds the fake device's stored values: a plain object in tests, localStorage in the preview. */
export type FakeDisk = Record<string, string>;

export function createFakeStorage(disk: FakeDisk, name: string): KeyValueStorage {
  const prefix = `${name}:`;

  function listKeys(): string[] {
    return Object.keys(disk)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  function setMany(values: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(values)) {
      disk[prefix + key] = value;
    }
    return Promise.resolve();
  }

  function removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => Reflect.deleteProperty(disk, prefix + key));
    return Promise.resolve();
  }

  return {
    getItem: key => Promise.resolve(disk[prefix + key] ?? null),
    getMany: keys =>
      Promise.resolve(Object.fromEntries(keys.map(key => [key, disk[prefix + key] ?? null]))),
    getAllKeys: () => Promise.resolve(listKeys()),
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    clear: () => removeMany(listKeys()),
  };
}

export function createFakeSecureStorage(disk: FakeDisk): SecureStorage {
  const storage = createFakeStorage(disk, 'keychain');
  return {
    getSessionToken: () => storage.getItem('token'),
    setSessionToken: token => storage.setItem('token', token),
    deleteSessionToken: () => storage.clear(),
  };
}
