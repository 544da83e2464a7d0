import type { Conversation, Member, Membership } from '@baton/contracts';
import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { type OrganizationState, selectIsOffline } from '../state/store';
import { type ResourceName, type Row, selectTable } from '../state/tables';
import { useRequiredContext } from '../ui/useRequiredContext';
import { useAccountState } from './accountContext';
import type { OrganizationSession } from './organizationSession';

export const SessionContext = createContext<OrganizationSession | null>(null);

export function useSession(): OrganizationSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useOrganizationState<Value>(selector: (state: OrganizationState) => Value): Value {
  return useStore(useSession().store, selector);
}

export function useIsOffline(): boolean {
  return useOrganizationState(selectIsOffline);
}

/** Returns a row if the store holds it. `useLoadedRow` also fetches it. */
export function useStoredRow<Name extends ResourceName>(
  resource: Name,
  id: string | null
): Row<Name> | undefined {
  return useOrganizationState(state => (id ? selectTable(state, resource).get(id) : undefined));
}

/** Returns the open membership, with the organization's name, country, time zone and currency. */
export function useMembership(): Membership {
  const { membership } = useSession();
  return (
    useAccountState(state => state.memberships.find(item => item.id === membership.id)) ??
    membership
  );
}

/** Returns the signed-in member. A role change applies at once. */
export function useCurrentMember(): Member {
  const { membership } = useSession();
  return useStoredRow('members', membership.id) ?? membership;
}

export function useMemberName(memberId: string | null): string {
  const { t } = useTranslation();
  return useStoredRow('members', memberId)?.display_name ?? t('common.unknownMember');
}

/** Prefers the customer's own row, because a rename sends no event for their conversations. */
export function useCustomerName(conversation: Conversation): string {
  return useStoredRow('customers', conversation.customer_id)?.name ?? conversation.customer_name;
}
