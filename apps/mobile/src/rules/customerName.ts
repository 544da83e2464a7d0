import type { TFunction } from 'i18next';

import { formatPhone } from './phoneFormat';

/** A web visitor may give no name, and a WhatsApp customer may have only a phone number. */
export function formatCustomerName(name: string, phone: string | null, t: TFunction): string {
  return name.trim() || (phone ? formatPhone(phone) : t('common.unnamedCustomer'));
}
