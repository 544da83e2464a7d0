import type { Lead } from '@baton/contracts';
import { useMemo } from 'react';

import { isClosedStage } from '../rules/leadStages';
import { hasPermission } from '../rules/permissions';
import { useCurrentMember } from '../session/sessionContext';
import { usePagedList } from '../session/usePagedList';
import { defineLeadList } from './leadList';

interface CustomerLeads {
  /** The open leads, or else the newest closed one. */
  leads: Lead[];
  hasOpenLead: boolean;
  canCreateLead: boolean;
}

export function useCustomerLeads(customerId: string): CustomerLeads {
  const canManage = hasPermission(useCurrentMember(), 'manage_leads');
  const { rows, isLoaded } = usePagedList(
    useMemo(() => defineLeadList({ customer_id: customerId }), [customerId])
  );
  const openLeads = rows.filter(lead => !isClosedStage(lead.stage));
  const hasOpenLead = openLeads.length > 0;
  return {
    leads: hasOpenLead ? openLeads : rows.slice(0, 1),
    hasOpenLead,
    canCreateLead: canManage && isLoaded && !hasOpenLead,
  };
}
