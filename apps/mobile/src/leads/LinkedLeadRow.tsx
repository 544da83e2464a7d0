import type { Lead } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../routes/useStackNavigation';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { StageBadge } from './StageBadge';
import { useAmountText } from './useAmountText';

export function LinkedLeadRow({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const amount = useAmountText(lead.value_cents);
  return (
    <ListRow
      icon="account-star-outline"
      title={amount ? `${t('leads.label')} · ${amount}` : t('leads.label')}
      trailing={
        <>
          <StageBadge stage={lead.stage} />
          <Icon name="chevron-right" color="textSubtle" />
        </>
      }
      onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
    />
  );
}

export function CreateLeadRow({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow
      icon="account-star-outline"
      color="accent"
      title={t('leads.create')}
      onPress={() => navigation.navigate('LeadEditor', { customerId })}
    />
  );
}
