import type { ReactNode } from 'react';

import { fetchCustomer } from '../api/customers';
import { fetchLead } from '../api/leads';
import { LeadForm } from '../leads/LeadForm';
import type { ScreenProps } from '../routes/routes';
import { RowScreen } from '../session/RowScreen';
import { Screen } from '../ui/Screen';

export function LeadEditorScreen({ route }: ScreenProps<'LeadEditor'>): ReactNode {
  const { leadId, customerId } = route.params;
  if (leadId) {
    return (
      <RowScreen resource="leads" id={leadId} fetchRow={fetchLead}>
        {lead => <LeadForm lead={lead} />}
      </RowScreen>
    );
  }
  if (customerId) {
    return (
      <RowScreen resource="customers" id={customerId} fetchRow={fetchCustomer}>
        {customer => <LeadForm customer={customer} />}
      </RowScreen>
    );
  }
  return (
    <Screen>
      <LeadForm />
    </Screen>
  );
}
