import type { Notification } from '@baton/contracts';
import { createStore, type StoreApi } from 'zustand';

import { i18n } from '../i18n/i18n';
import type { Device } from '../native/device';
import type { PushTarget } from '../native/pushGateway';
import type { Account } from '../session/account';
import type { OrganizationSession } from '../session/organizationSession';
import { createSerialQueue } from '../sync/serialQueue';
import { startRegistration } from './deviceRegistration';
import { buildLocalNotification } from './notificationContent';
import { openNotificationSocket } from './notificationSocket';
import { listObsoleteSubjectIds } from './obsoleteNotifications';

export interface PushState {
  /** Null until the system has answered. */
  hasPermission: boolean | null;
  isRequestingPermission: boolean;
  /** A tap that waits for the lock, or for an organization switch. */
  pendingTap: PushTarget | null;
  visibleConversationId: string | null;
}

/** It lives outside React, because Android unmounts the app while its service keeps running. */
export interface PushService {
  store: StoreApi<PushState>;
  requestPermission: () => Promise<boolean>;
}

export function createPushService(account: Account, device: Device): PushService {
  const { preferences } = account;
  const runSerially = createSerialQueue();
  const store = createStore<PushState>(() => ({
    hasPermission: null,
    isRequestingPermission: false,
    pendingTap: null,
    visibleConversationId: null,
  }));
  const kindBySubjectId = new Map<string, Notification['kind']>();
  // Undefined at first, so that a start without delivery also removes old notifications.
  let activeSessionToken: string | null | undefined;
  let stopFunctions: (() => void)[] = [];

  device.push.onTap(pendingTap => store.setState({ pendingTap }));
  device.lifecycle.subscribe(() => void refreshPermission());
  store.subscribe(updateDelivery);
  account.store.subscribe(({ session }, previous) => {
    updateDelivery();
    if (previous.session && session !== previous.session) {
      cancelOrganizationNotifications(previous.session.membership.org_id);
    }
    if (session && session !== previous.session) {
      trackDeletedSubjects(session);
      trackObsoleteNotifications(session);
    }
    if (session && !preferences.store.getState().hasRequestedNotifications) {
      void Promise.allSettled([requestPermission()]);
    }
  });
  preferences.store.subscribe(({ isLockEnabled }, previous) => {
    updateDelivery();
    const { session } = account.store.getState();
    if (session && isLockEnabled && !previous.isLockEnabled) {
      cancelOrganizationNotifications(session.membership.org_id);
    }
  });
  void refreshPermission();

  async function refreshPermission(): Promise<void> {
    store.setState({ hasPermission: await device.push.hasPermission() });
  }

  async function requestPermission(): Promise<boolean> {
    store.setState({ isRequestingPermission: true });
    try {
      await preferences.updateValues({ hasRequestedNotifications: true });
      const hasPermission = await device.push.requestPermission();
      store.setState({ hasPermission });
      return hasPermission;
    } finally {
      store.setState({ isRequestingPermission: false });
    }
  }

  function updateDelivery(): void {
    const { isRestoring, credentials, memberships } = account.store.getState();
    const { hasPermission } = store.getState();
    const isEnabled = hasPermission && preferences.store.getState().areNotificationsEnabled;
    const sessionToken =
      isEnabled && credentials && memberships.length > 0 ? credentials.token : null;
    if (isRestoring || hasPermission === null || sessionToken === activeSessionToken) {
      return;
    }
    activeSessionToken = sessionToken;
    stopFunctions.forEach(stop => stop());
    if (sessionToken === null) {
      stopFunctions = [];
      void runSerially(device.push.unregister);
    } else {
      stopFunctions = [
        openNotificationSocket({ account, device, sessionToken, onNotification: showNotification }),
        startRegistration({ account, device, runSerially }),
      ];
    }
  }

  function showNotification(notification: Notification): void {
    if (notification.subject_id === store.getState().visibleConversationId) {
      return;
    }
    const { memberships, session } = account.store.getState();
    const context = {
      activeOrgId: session?.membership.org_id,
      isLockEnabled: preferences.store.getState().isLockEnabled,
      orgName: memberships.find(item => item.org_id === notification.org_id)?.org_name,
    };
    const content = buildLocalNotification(notification, context, i18n.t);
    kindBySubjectId.set(content.id, notification.kind);
    // In the queue, so that none can appear after a sign-out has removed the rest.
    void runSerially(() => device.push.showNotification(content));
  }

  function trackDeletedSubjects(session: OrganizationSession): void {
    session.store.subscribe(({ deletedIds, generation }, previous) => {
      if (generation !== previous.generation) {
        // The skipped events may have included deletions.
        cancelOrganizationNotifications(session.membership.org_id);
      } else if (deletedIds !== previous.deletedIds) {
        void runSerially(() => device.push.cancelNotifications((_, id) => deletedIds.has(id)));
      }
    });
  }

  function trackObsoleteNotifications(session: OrganizationSession): void {
    session.store.subscribe((state, previous) => {
      if (state.tables.conversations === previous.tables.conversations) {
        return;
      }
      for (const subjectId of listObsoleteSubjectIds(kindBySubjectId, state, previous)) {
        kindBySubjectId.delete(subjectId);
        void runSerially(() => device.push.cancelNotifications((_, id) => id === subjectId));
      }
    });
  }

  /** Removes the notifications that may show a customer's name or text. */
  function cancelOrganizationNotifications(orgId: string): void {
    void runSerially(() => device.push.cancelNotifications(target => target.orgId === orgId));
  }

  return { store, requestPermission };
}
