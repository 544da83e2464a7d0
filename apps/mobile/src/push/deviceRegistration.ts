import type { DeviceToken } from '@baton/contracts';

import { deleteDeviceToken, postDeviceToken } from '../api/deviceTokens';
import { getLanguage, i18n } from '../i18n/i18n';
import type { Device } from '../native/device';
import type { Account } from '../session/account';
import { createRetryingTask } from '../sync/retryingTask';
import type { SerialQueue } from '../sync/serialQueue';

interface RegistrationOptions {
  account: Account;
  device: Device;
  /** Orders the gateway's `register` and `unregister` calls. */
  runSerially: SerialQueue;
}

/** Keeps the device registered with the gateway and the server. Returns a function that stops. */
export function startRegistration({
  account,
  device,
  runSerially,
}: RegistrationOptions): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  const runRegistration = createRetryingTask(registerDevice, signal);
  let registered: DeviceToken | undefined;

  function requestRegistration(): void {
    void runRegistration();
  }

  async function registerDevice(): Promise<void> {
    if (device.lifecycle.getState() !== 'active') {
      return;
    }
    const token = await device.push.requestToken();
    const { session } = account.store.getState();
    if (signal.aborted || !session) {
      return;
    }
    await runSerially(() => device.push.register(token));

    const language = getLanguage();
    const isCurrent =
      registered?.token === token &&
      registered.language === language &&
      registered.org_id === session.membership.org_id;
    if (!isCurrent) {
      const { platform } = device.push;
      registered = await postDeviceToken(session.api, { token, platform, language });
      deleteTokenIfStopped();
    }
  }

  /** After a sign-out there is no session, and the server deletes the device token itself. */
  function deleteTokenIfStopped(): void {
    const { session } = account.store.getState();
    if (signal.aborted && session && registered) {
      // If this fails, the server's pushes still cannot reach the unregistered device.
      void Promise.allSettled([deleteDeviceToken(session.api, registered.id)]);
    }
  }

  const subscriptions = [
    account.store.subscribe(requestRegistration),
    device.lifecycle.subscribe(requestRegistration),
  ];
  i18n.on('languageChanged', requestRegistration);
  requestRegistration();

  return () => {
    abortController.abort();
    subscriptions.forEach(unsubscribe => unsubscribe());
    i18n.off('languageChanged', requestRegistration);
    deleteTokenIfStopped();
  };
}
