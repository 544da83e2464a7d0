import type { LifecycleState } from '@baton/mobile/src/native/lifecycle';
import type {
  LocalNotification,
  PushGateway,
  PushTarget,
  TapHandler,
} from '@baton/mobile/src/native/pushGateway';

import { createObservable, type Observable } from './observable';
import type { FakeDisk } from './storage';

const TOKEN_KEY = 'system:pushToken';

export interface FakePushGateway extends PushGateway {
  isPermitted: Observable<boolean>;
  isSettingsOpen: Observable<boolean>;
  notifications: Observable<LocalNotification[]>;
  registeredToken: Observable<string | null>;
  /** Taps a notification for `target`. If the app has not started, it is the launching tap. */
  tapNotification: (target: PushTarget) => void;
}

/** It reports itself as an iPhone, so that the server also calls the stand-in's relay. */
export function createFakePushGateway(
  disk: FakeDisk,
  lifecycle: Observable<LifecycleState>
): FakePushGateway {
  const isPermitted = createObservable(true);
  const isSettingsOpen = createObservable(false);
  const notifications = createObservable<LocalNotification[]>([]);
  const registeredToken = createObservable<string | null>(null);
  let tapHandler: TapHandler | undefined;
  let launchTarget: PushTarget | undefined;

  // On a phone, the member leaves the app to change the permission, and then returns.
  isPermitted.subscribe(() => lifecycle.setState(lifecycle.getState()));

  function setValue<Value>(observable: Observable<Value>, value: Value): Promise<void> {
    observable.setState(value);
    return Promise.resolve();
  }

  function cancelNotifications(
    predicate: (target: PushTarget, id: string) => boolean
  ): Promise<void> {
    return setValue(
      notifications,
      notifications.getState().filter(({ id, target }) => !predicate(target, id))
    );
  }

  return {
    isPermitted,
    isSettingsOpen,
    notifications,
    registeredToken,
    platform: 'ios',
    hasPermission: () => Promise.resolve(isPermitted.getState()),
    requestPermission: () => Promise.resolve(isPermitted.getState()),
    openSettings: () => setValue(isSettingsOpen, true),
    requestToken: () => Promise.resolve((disk[TOKEN_KEY] ??= Math.random().toString(16).slice(2))),
    register: token => setValue(registeredToken, token),
    cancelNotifications,

    unregister() {
      registeredToken.setState(null);
      return cancelNotifications(() => true);
    },

    showNotification(notification) {
      const others = notifications.getState().filter(({ id }) => id !== notification.id);
      return setValue(notifications, [notification, ...others]);
    },

    onTap(handler) {
      tapHandler = handler;
      if (launchTarget) {
        handler(launchTarget);
      }
    },

    tapNotification(target) {
      void cancelNotifications(displayed => displayed === target);
      if (tapHandler) {
        // Android reports the tap before the app is active.
        tapHandler(target);
        lifecycle.setState('active');
      } else {
        launchTarget = target;
      }
    },
  };
}
