import type { LeadSummary } from '@baton/contracts';
import { useEffect } from 'react';

import { fetchLeadSummary } from '../api/leads';
import { useOrganizationState, useSession } from '../session/sessionContext';
import { useLiveSummary } from '../session/useLiveSummary';

/** Keeps the latest summary in the store, whose disk cache supplies it after an offline start. */
export function useLeadSummary(): LeadSummary | undefined {
  const { store } = useSession();
  const leadSummary = useLiveSummary('leads', fetchLeadSummary);

  useEffect(() => {
    if (leadSummary) {
      store.setState({ leadSummary });
    }
  }, [store, leadSummary]);

  return useOrganizationState(state => state.leadSummary);
}
