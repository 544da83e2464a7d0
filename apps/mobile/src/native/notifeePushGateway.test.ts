/** Runs the libraries' own JavaScript, validators included, on mocks of their native modules. */
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createNotifeePushGateway } from './notifeePushGateway';

jest.mock('@notifee/react-native', () => {
  const reactNative = jest.requireActual('react-native');
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  reactNative.NativeModules.NotifeeApiModule = mockNativeModule({ ANDROID_API_LEVEL: 35 });
  return jest.requireActual('@notifee/react-native');
});
jest.mock('@react-native-community/push-notification-ios', () => {
  jest.requireActual('react-native').NativeModules.RNCPushNotificationIOS = mockNativeModule({});
  return jest.requireActual('@react-native-community/push-notification-ios');
});

function mockNativeModule(constants) {
  return new Proxy(constants, {
    get: (members, name) => (members[name] ??= jest.fn(() => Promise.resolve(null))),
  });
}

// Imports load at their first use, and the constants below need both mocks to exist.
jest.requireMock('@notifee/react-native');
jest.requireMock('@react-native-community/push-notification-ios');

const { NotifeeApiModule: notifeeModule, RNCPushNotificationIOS: apnsModule } = NativeModules;
const HEADLESS_TASKS = new Map(jest.mocked(AppRegistry.registerHeadlessTask).mock.calls);
const EVENT_NAME = 'app.notifee.notification-event';
const TARGET = { orgId: 'org', conversationId: 'thread' };
const DATA = { org_id: 'org', conversation_id: 'thread' };
const NOTIFICATION = { id: 'thread', title: 'Ana', body: 'Hi', isSilent: false, target: TARGET };

let gateway;

beforeEach(() => {
  jest.clearAllMocks();
  const values = new Map();
  gateway = createNotifeePushGateway({
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  });
});

function getDisplayedNotification() {
  return notifeeModule.displayNotification.mock.lastCall[0];
}

async function collectTaps(emitEvents = () => undefined) {
  const targets = [];
  gateway.onTap(target => targets.push(target));
  emitEvents();
  await jest.advanceTimersByTimeAsync(0);
  return [...targets];
}

function buildEvent(data, type = EventType.PRESS) {
  return { type, detail: { notification: { data } } };
}

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('maps authorization status %i to %s', async (authorizationStatus, expected) => {
  notifeeModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

  expect(await gateway.hasPermission()).toBe(expected);
});

it.each([
  ['a press', buildEvent(DATA), [TARGET]],
  ['a press on a task', buildEvent({ org_id: 'org' }), [{ orgId: 'org', conversationId: null }]],
  ['a press without data', buildEvent(undefined), []],
  ['a dismissal', buildEvent(DATA, EventType.DISMISSED), []],
])('maps %s to its taps', async (_name, event, expected) => {
  expect(await collectTaps(() => DeviceEventEmitter.emit(EVENT_NAME, event))).toEqual(expected);
});

it.each([TARGET, { orgId: 'org', conversationId: null }])(
  'reports the target %j of a notification that it displayed',
  async target => {
    await gateway.showNotification({ ...NOTIFICATION, target });
    const event = buildEvent(getDisplayedNotification().data);

    expect(await collectTaps(() => DeviceEventEmitter.emit(EVENT_NAME, event))).toEqual([target]);
  }
);

it('cancels only the notifications that match', async () => {
  notifeeModule.getDisplayedNotifications.mockResolvedValueOnce([
    { id: 'connection', notification: {} },
    { id: 'thread', notification: { data: DATA } },
    { id: 'other', notification: { data: { org_id: 'other' } } },
  ]);

  await gateway.cancelNotifications(({ orgId }) => orgId === 'org');

  const cancelMock =
    Platform.OS === 'android'
      ? notifeeModule.cancelAllNotificationsWithIds
      : notifeeModule.cancelDisplayedNotification;
  expect(cancelMock.mock.calls.flatMap(([ids]) => ids)).toEqual(['thread']);
});

it('removes every notification when it unregisters', async () => {
  await gateway.unregister();

  expect(notifeeModule.cancelDisplayedNotifications).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('escapes markup, which Android would interpret', async () => {
    await gateway.showNotification({ ...NOTIFICATION, title: '<b>Ana', body: '1 < 2 &amp;' });

    expect(getDisplayedNotification()).toMatchObject({
      title: '&lt;b>Ana',
      body: '1 &lt; 2 &amp;amp;',
    });
  });

  it('starts the foreground service when it registers', async () => {
    await gateway.register('token');

    expect(getDisplayedNotification().android.asForegroundService).toBe(true);
  });

  it('keeps the token that it registered', async () => {
    await gateway.register('token');

    expect(await gateway.requestToken()).toBe('token');
  });

  it('finishes the service task when it unregisters', async () => {
    const task = HEADLESS_TASKS.get('app.notifee.foreground-service-headless-task')()({});

    await gateway.unregister();

    await expect(task).resolves.toBeUndefined();
    expect(notifeeModule.stopForegroundService).toHaveBeenCalled();
  });

  it('reports a tap in the background', async () => {
    const runTask = HEADLESS_TASKS.get(EVENT_NAME)();

    expect(await collectTaps(() => runTask(buildEvent(DATA)))).toEqual([TARGET]);
  });

  it('reports the launching tap once, although Android repeats its intent', async () => {
    const initialNotification = { notification: { data: { ...DATA, display_id: 'first' } } };
    notifeeModule.getInitialNotification
      .mockResolvedValueOnce(initialNotification)
      .mockResolvedValueOnce(initialNotification);

    expect([await collectTaps(), await collectTaps()]).toEqual([[TARGET], []]);
  });
} else {
  it('leaves markup as it is', async () => {
    await gateway.showNotification({ ...NOTIFICATION, body: '1 < 2' });

    expect(getDisplayedNotification().body).toBe('1 < 2');
  });

  it('reports a tap in the background', async () => {
    const emitEvent = () => DeviceEventEmitter.emit(`${EVENT_NAME}-background`, buildEvent(DATA));

    expect(await collectTaps(emitEvent)).toEqual([TARGET]);
  });

  it('returns the APNs device token', async () => {
    const token = gateway.requestToken();

    DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken: 'a1b2' });

    expect(await token).toBe('a1b2');
  });

  it('rejects when APNs refuses the registration', async () => {
    const token = gateway.requestToken();

    DeviceEventEmitter.emit('remoteNotificationRegistrationError', { message: 'No entitlement' });

    await expect(token).rejects.toThrow('No entitlement');
  });

  it('rejects when APNs does not answer', async () => {
    const token = gateway.requestToken();

    jest.advanceTimersByTime(15_000);

    await expect(token).rejects.toThrow('no token');
  });

  it('stops remote notifications when it unregisters', async () => {
    await gateway.unregister();

    expect(apnsModule.abandonPermissions).toHaveBeenCalled();
  });
}
