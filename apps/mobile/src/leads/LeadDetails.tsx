import type { Lead } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactLinks } from '../customers/useContactLinks';
import { useLinkedCustomerName } from '../customers/useLinkedCustomerName';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatPhone } from '../rules/phoneFormat';
import { useMemberName } from '../session/sessionContext';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

export function LeadDetails({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { callPhone, composeEmail } = useContactLinks();
  const { phone, email, customer_id: customerId } = lead;
  const ownerName = useMemberName(lead.owner_id);
  const customerName = useLinkedCustomerName(customerId, lead.customer_name);
  return (
    <Card>
      <ValueRow
        label={t('customers.fields.phone')}
        value={phone && formatPhone(phone)}
        placeholder={t('leads.notSet')}
        actionIcon="phone-outline"
        onPress={phone ? () => callPhone(phone) : undefined}
      />
      <ValueRow
        label={t('customers.fields.email')}
        value={email}
        placeholder={t('leads.notSet')}
        actionIcon="email-outline"
        onPress={email ? () => composeEmail(email) : undefined}
      />
      <ValueRow label={t('leads.fields.source')} value={t(`leads.sources.${lead.source}`)} />
      <ValueRow label={t('leads.fields.owner')} value={ownerName} />
      <ValueRow
        label={t('customers.label')}
        value={customerName}
        placeholder={t('leads.notLinked')}
        onPress={
          customerId ? () => navigation.navigate('CustomerProfile', { customerId }) : undefined
        }
      />
    </Card>
  );
}
