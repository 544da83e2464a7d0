import { useOrganizationState } from '../session/sessionContext';
import { selectTable } from '../state/tables';

/** Whether the customer sees markers such as `*` as formatting. The web chat shows them as typed. */
export function useHasMarkup(conversationId: string): boolean {
  return useOrganizationState(
    state => selectTable(state, 'conversations').get(conversationId)?.channel_kind === 'whatsapp'
  );
}
