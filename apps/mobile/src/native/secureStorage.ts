import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'baton.session';

export interface SecureStorage {
  getSessionToken: () => Promise<string | null>;
  setSessionToken: (token: string) => Promise<void>;
  deleteSessionToken: () => Promise<void>;
}

export const keychainStorage: SecureStorage = {
  async getSessionToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setSessionToken(token) {
    // A token belongs to one device, so it must not move with a backup.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', token, { service: SERVICE, accessible });
  },

  async deleteSessionToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
