import type { Membership, Session } from '@baton/contracts';

import type { Device } from '../native/device';
import { buildStorageScope } from './organizationSession';

const ACCOUNT_KEY = 'account';

/** What the app needs to open its cache with no network. */
export interface StoredAccount {
  credentials: Session;
  memberships: Membership[];
  activeOrgId: string | null;
}

export async function readAccount(device: Device): Promise<StoredAccount | null> {
  const [json, token] = await Promise.all([
    device.storage.settings.getItem(ACCOUNT_KEY),
    // The system can invalidate a keychain entry's key. The member then signs in again.
    device.secureStorage.getSessionToken().catch(() => null),
  ]);
  // Both are required, because the iOS keychain outlives an uninstall.
  if (!json || !token) {
    return null;
  }
  const account = JSON.parse(json) as StoredAccount;
  return { ...account, credentials: { ...account.credentials, token } };
}

/** Omits the token, which belongs in the keychain. */
export function writeAccount(device: Device, account: StoredAccount): Promise<void> {
  const credentials = { ...account.credentials, token: undefined };
  return device.storage.settings.setItem(ACCOUNT_KEY, JSON.stringify({ ...account, credentials }));
}

/** Either deletion alone signs the device out, so one failure does not stop the other. */
export async function deleteAccount(device: Device): Promise<void> {
  await Promise.allSettled([
    device.secureStorage.deleteSessionToken(),
    device.storage.settings.removeItem(ACCOUNT_KEY),
  ]);
}

/** Deletes everything on the device that came from the server. */
export async function deleteCachedData(device: Device): Promise<void> {
  // A corrupt database rejects every call. Its scope keeps it from loading for anyone else.
  await Promise.allSettled([device.storage.cache.clear()]);
  await device.files.downloads.clear();
}

export async function deleteUnsentMessages(device: Device): Promise<void> {
  await device.storage.outbox.clear();
  await device.files.unsentPhotos.clear();
}

/** Returns the membership in `memberships` whose outbox or composers outlived an expired session. */
export async function findMembershipWithUnsentMessages(
  device: Device,
  serverUrl: string,
  memberships: Membership[]
): Promise<Membership | undefined> {
  const keys = await device.storage.outbox.getAllKeys();
  return memberships.find(item =>
    keys.some(key => key.startsWith(buildStorageScope(serverUrl, item)))
  );
}
