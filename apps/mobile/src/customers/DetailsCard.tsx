import type { Customer } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../rules/phoneFormat';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useContactLinks } from './useContactLinks';

// Enough of the id to tell two unnamed visitors apart.
const VISITOR_CODE_LENGTH = 6;

interface DetailsCardProps {
  customer: Customer;
  /** Further rows. */
  children: ReactNode;
}

export function DetailsCard({ customer, children }: DetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const { callPhone, composeEmail } = useContactLinks();
  const { phone, email, web_visitor_id: visitorId } = customer;
  const whatsAppId = customer.wa_id ?? customer.wa_user_id;
  const whatsAppText = whatsAppId ? t('customers.whatsAppId', { id: whatsAppId }) : undefined;

  return (
    <Card>
      {phone && (
        <ListRow
          icon={whatsAppId ? 'whatsapp' : 'cellphone'}
          title={formatPhone(phone)}
          subtitle={visitorId ? t('customers.unverified') : whatsAppText}
          trailing={<Icon name="phone-outline" color="accent" label={t('customers.call')} />}
          onPress={() => callPhone(phone)}
        />
      )}
      {!phone && (
        <ListRow
          icon="cellphone-off"
          color="textSubtle"
          title={t('customers.noPhone')}
          subtitle={whatsAppText}
        />
      )}
      {email && (
        <ListRow
          icon="email-outline"
          title={email}
          trailing={
            <Icon name="send-outline" size={20} color="accent" label={t('customers.sendEmail')} />
          }
          onPress={() => composeEmail(email)}
        />
      )}
      {visitorId && (
        <ListRow
          icon="web"
          title={t('customers.visitor', {
            code: visitorId.slice(-VISITOR_CODE_LENGTH).toUpperCase(),
          })}
        />
      )}
      {children}
    </Card>
  );
}
