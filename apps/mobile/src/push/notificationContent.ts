import type { Notification } from '@baton/contracts';
import type { TFunction } from 'i18next';

import type { LocalNotification } from '../native/pushGateway';
import { formatCustomerName } from '../rules/customerName';
import { stripMarkup } from '../rules/whatsAppMarkup';

interface DisplayContext {
  activeOrgId: string | undefined;
  isLockEnabled: boolean;
  /** The name of the notification's organization. */
  orgName: string | undefined;
}

/** Omits the customer's name and text if the lock is on, or the organization is not active. */
export function buildLocalNotification(
  notification: Notification,
  { activeOrgId, isLockEnabled, orgName }: DisplayContext,
  t: TFunction
): LocalNotification {
  const { kind, customer_name: customerName } = notification;
  const redacted: LocalNotification = {
    id: notification.subject_id,
    title: orgName ?? t('push.appName'),
    body: t(`push.kinds.${kind}`),
    isSilent: notification.is_silent,
    target: { orgId: notification.org_id, conversationId: notification.conversation_id },
  };
  if (isLockEnabled || notification.org_id !== activeOrgId) {
    return redacted;
  }
  const text =
    notification.channel_kind === 'whatsapp' ? stripMarkup(notification.text) : notification.text;
  const body = kind === 'message' ? text : t('push.kindWithText', { kind: redacted.body, text });
  return {
    ...redacted,
    title: customerName === null ? redacted.title : formatCustomerName(customerName, null, t),
    body: text ? body : redacted.body,
  };
}
