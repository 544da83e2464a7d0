import { palettes } from '@baton/design';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Linking, Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { i18n } from '../i18n/i18n';
import type { LocalNotification, PushGateway, PushTarget, TapHandler } from './pushGateway';
import type { KeyValueStorage } from './storage';

const IS_ANDROID = Platform.OS === 'android';
const TOKEN_KEY = 'pushToken';
const LAUNCH_DISPLAY_ID_KEY = 'launchNotification';
const APNS_TIMEOUT_MS = 15_000;
const ALERT_CHANNEL_ID = 'alerts';
const SERVICE_CHANNEL_ID = 'connection';

const ANDROID_DEFAULTS: NotificationAndroid = {
  color: palettes.light.accent,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
  smallIcon: 'ic_notification',
};

export function createNotifeePushGateway(storage: KeyValueStorage): PushGateway {
  let finishServiceTask: (() => void) | undefined;
  // While this task is pending, React Native runs timers in the background, as the socket requires.
  notifee.registerForegroundService(() => new Promise(resolve => (finishServiceTask = resolve)));

  return {
    platform: IS_ANDROID ? 'android' : 'ios',
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    openSettings: () => (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings()),

    async requestToken() {
      if (!IS_ANDROID) {
        return requestApnsToken();
      }
      return (await storage.getItem(TOKEN_KEY)) ?? generateUuid();
    },

    async register(token) {
      if (IS_ANDROID) {
        await storage.setItem(TOKEN_KEY, token);
        await startForegroundService();
        await saveAlertChannel();
      }
    },

    async unregister() {
      if (IS_ANDROID) {
        // stopForegroundService alone would leave the task pending.
        finishServiceTask?.();
        await Promise.all([notifee.stopForegroundService(), storage.removeItem(TOKEN_KEY)]);
      } else {
        // Despite its name, this only calls unregisterForRemoteNotifications.
        PushNotificationIOS.abandonPermissions();
      }
      await notifee.cancelDisplayedNotifications();
    },

    onTap: handler => listenForTaps(handler, storage),
    showNotification,
    cancelNotifications,
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function requestApnsToken(): Promise<string> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<string>((resolve, reject) => {
    // Without a network, iOS calls neither listener.
    timer = setTimeout(
      () => reject(new Error(`APNs returned no token within ${APNS_TIMEOUT_MS} ms.`)),
      APNS_TIMEOUT_MS
    );
    PushNotificationIOS.addEventListener('register', resolve);
    PushNotificationIOS.addEventListener('registrationError', ({ message }) =>
      reject(new Error(message))
    );
    // The library calls registerForRemoteNotifications only from this method.
    PushNotificationIOS.requestPermissions().catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  });
}

async function startForegroundService(): Promise<void> {
  await notifee.createChannel({
    id: SERVICE_CHANNEL_ID,
    name: i18n.t('push.channels.connection'),
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  // The service takes its type, specialUse, from AndroidManifest.xml.
  await notifee.displayNotification({
    id: SERVICE_CHANNEL_ID,
    title: i18n.t('push.service'),
    android: { ...ANDROID_DEFAULTS, channelId: SERVICE_CHANNEL_ID, asForegroundService: true },
  });
}

/** Creates the channel, or renames it in the current language. */
async function saveAlertChannel(): Promise<void> {
  await notifee.createChannel({
    id: ALERT_CHANNEL_ID,
    name: i18n.t('push.channels.alerts'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, isSilent, target } = notification;
  await saveAlertChannel();
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {
      display_id: generateUuid(),
      org_id: target.orgId,
      ...(target.conversationId !== null && { conversation_id: target.conversationId }),
    },
    android: {
      ...ANDROID_DEFAULTS,
      channelId: ALERT_CHANNEL_ID,
      onlyAlertOnce: isSilent,
      showTimestamp: true,
    },
    ios: isSilent ? {} : { sound: 'default' },
  });
}

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return IS_ANDROID ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function cancelNotifications(
  predicate: (target: PushTarget, id: string) => boolean
): Promise<void> {
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    const target = parseTarget(notification);
    if (id && target && predicate(target, id)) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
}

function listenForTaps(handler: TapHandler, storage: KeyValueStorage): void {
  function reportTap(notification: Notification | undefined): void {
    const target = parseTarget(notification);
    if (target) {
      handler(target);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(event).then(handleEvent));
  // iOS queues the launching tap as an ordinary event, but Android can drop that event.
  if (IS_ANDROID) {
    void takeLaunchNotification(storage).then(reportTap);
  }
}

/** Android repeats the launch intent when it restores the app, so each one is returned once. */
async function takeLaunchNotification(storage: KeyValueStorage): Promise<Notification | undefined> {
  const notification = (await notifee.getInitialNotification())?.notification;
  const displayId = notification?.data?.display_id;
  if (
    typeof displayId !== 'string' ||
    displayId === (await storage.getItem(LAUNCH_DISPLAY_ID_KEY))
  ) {
    return undefined;
  }
  await storage.setItem(LAUNCH_DISPLAY_ID_KEY, displayId);
  return notification;
}

/** The server puts the same keys in a notification that it sends through the relay. */
function parseTarget(notification: Notification | undefined): PushTarget | null {
  const { org_id: orgId, conversation_id: conversationId } = notification?.data ?? {};
  if (typeof orgId !== 'string') {
    return null;
  }
  return { orgId, conversationId: typeof conversationId === 'string' ? conversationId : null };
}
