import type { Notification } from '@baton/contracts';

import { ORG_ID } from './builders';
import { advanceTime, type Environment } from './environment';

function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    subject_id: fields.conversation_id ?? 'conversation',
    org_id: ORG_ID,
    sequence: 1,
    kind: 'message',
    conversation_id: 'conversation',
    channel_kind: 'whatsapp',
    customer_name: 'Lucía Fernández',
    text: 'Is it in stock?',
    is_silent: false,
    created_at: new Date().toISOString(),
    ...fields,
  };
}

export function findNotificationSocket({ server }: Environment) {
  return [...server.sockets].findLast(socket => socket.url.endsWith('/notifications'));
}

export async function emitNotification(environment: Environment, fields = {}) {
  findNotificationSocket(environment).onEvent('notification', buildNotification(fields));
  await advanceTime(0);
}

export function listDisplayedNotifications({ device }: Environment) {
  return device.push.notifications.getState();
}
