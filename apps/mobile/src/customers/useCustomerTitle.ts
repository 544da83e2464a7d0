import type { Conversation } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '../rules/customerName';
import { useCustomerName } from '../session/sessionContext';

/** Returns the name of the conversation's customer, or its substitute if they have none. */
export function useCustomerTitle(conversation: Conversation): string {
  const { t } = useTranslation();
  return formatCustomerName(useCustomerName(conversation), conversation.customer_phone, t);
}
