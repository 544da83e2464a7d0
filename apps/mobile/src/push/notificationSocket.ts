import type { Notification, Subscription } from '@baton/contracts';

import type { Device } from '../native/device';
import type { Account } from '../session/account';

interface NotificationSocketOptions {
  account: Account;
  device: Device;
  sessionToken: string;
  onNotification: (notification: Notification) => void;
}

/** Receives the notifications of all the user's organizations. Returns a function that closes. */
export function openNotificationSocket({
  account,
  device,
  sessionToken,
  onNotification,
}: NotificationSocketOptions): () => void {
  // Each handshake sends the current cursors, so a reconnection receives what was missed.
  const auth: Subscription & { token: string } = { token: sessionToken, cursors: {} };
  let hasNetwork = false;

  const socket = account.transport.createSocket({
    url: `${account.preferences.store.getState().serverUrl}/notifications`,
    auth,
    onDisconnect: handleDisconnect,
    onEvent(name, payload) {
      if (name === 'subscribed') {
        handleSubscription(payload as Subscription);
      } else if (name === 'notification') {
        handleNotification(payload as Notification);
      }
    },
  });
  const subscriptions = [
    device.network.subscribe(isConnected => {
      hasNetwork = isConnected;
      updateConnection();
    }),
    device.lifecycle.subscribe(handleLifecycleChange),
    account.store.subscribe(({ memberships }, previous) => {
      // The server reads the user's memberships during the handshake only.
      if (memberships.length > previous.memberships.length) {
        socket.disconnect();
        updateConnection();
      }
    }),
  ];

  function updateConnection(): void {
    if (hasNetwork) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  }

  function handleLifecycleChange(): void {
    // While iOS suspends the socket, the relay delivers. A replay would sound for each one again.
    if (device.push.platform === 'ios') {
      auth.cursors = {};
    }
    updateConnection();
  }

  function handleSubscription({ cursors }: Subscription): void {
    auth.cursors = cursors;
    void device.push.cancelNotifications(({ orgId }) => !(orgId in cursors));
  }

  function handleNotification(notification: Notification): void {
    auth.cursors[notification.org_id] = notification.sequence;
    onNotification(notification);
  }

  function handleDisconnect(): void {
    // An open organization detects a revoked token through its own socket.
    if (!account.store.getState().session) {
      void Promise.allSettled([account.refreshMemberships()]);
    }
  }

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.disconnect();
  };
}
