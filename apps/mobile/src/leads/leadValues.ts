import type { Customer, Lead } from '@baton/contracts';

import { formatEditableAmount } from '../rules/amountFormat';
import { formatPhone } from '../rules/phoneFormat';

/** `phone` and `value` are sent as typed. The server parses them. */
export interface LeadValues extends Pick<
  Lead,
  'name' | 'source' | 'stage' | 'owner_id' | 'customer_id'
> {
  phone: string;
  email: string;
  value: string;
}

export function buildLeadValues(lead: Lead): LeadValues {
  return {
    ...buildContactValues(lead),
    value: formatEditableAmount(lead.value_cents),
    source: lead.source,
    stage: lead.stage,
    owner_id: lead.owner_id,
    customer_id: lead.customer_id,
  };
}

export function buildNewLeadValues(ownerId: string, customer?: Customer): LeadValues {
  return {
    ...buildContactValues(customer),
    value: '',
    source: getSource(customer),
    stage: 'new',
    owner_id: ownerId,
    customer_id: customer?.id ?? null,
  };
}

function buildContactValues(
  contact?: Customer | Lead
): Pick<LeadValues, 'name' | 'phone' | 'email'> {
  return {
    name: contact?.name ?? '',
    phone: formatPhone(contact?.phone ?? ''),
    email: contact?.email ?? '',
  };
}

function getSource(customer?: Customer): Lead['source'] {
  if (customer?.web_visitor_id) {
    return 'web';
  }
  return customer?.wa_id || customer?.wa_user_id ? 'whatsapp' : 'manual';
}
