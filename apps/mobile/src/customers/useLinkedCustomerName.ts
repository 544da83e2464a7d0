import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '../rules/customerName';
import { useStoredRow } from '../session/sessionContext';

/**
 * Returns the name of a task's or lead's customer, or null if it has none. `copiedName` is the
 * name in that row, which a rename does not update.
 */
export function useLinkedCustomerName(
  customerId: string | null,
  copiedName?: string | null
): string | null {
  const { t } = useTranslation();
  const customer = useStoredRow('customers', customerId);
  return customerId === null
    ? null
    : formatCustomerName(customer?.name ?? copiedName ?? '', customer?.phone ?? null, t);
}
