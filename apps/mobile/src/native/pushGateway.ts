/** What a notification opens. Without a conversation, it is the organization's task list. */
export interface PushTarget {
  orgId: string;
  conversationId: string | null;
}

export interface LocalNotification {
  /** Replaces the displayed notification that has the same id. */
  id: string;
  title: string;
  body: string;
  isSilent: boolean;
  target: PushTarget;
}

export type TapHandler = (target: PushTarget) => void;

export interface PushGateway {
  platform: 'android' | 'ios';
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, unless the system no longer allows one. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Returns this device's push address. Rejects if iOS cannot obtain one. */
  requestToken: () => Promise<string>;
  /** Starts background delivery to `token`. Android allows this only in the foreground. */
  register: (token: string) => Promise<void>;
  /** Stops background delivery and removes every notification. Needs no network. */
  unregister: () => Promise<void>;
  /** Sets the process's only handler. It also receives the tap that launched the app. */
  onTap: (handler: TapHandler) => void;
  showNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotifications: (predicate: (target: PushTarget, id: string) => boolean) => Promise<void>;
}
