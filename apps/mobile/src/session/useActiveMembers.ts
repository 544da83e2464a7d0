import type { Member } from '@baton/contracts';

import { selectTable } from '../state/tables';
import { useCurrentMember, useOrganizationState } from './sessionContext';

/** Returns the signed-in member, then their active colleagues by name. */
export function useActiveMembers(): Member[] {
  const currentMember = useCurrentMember();
  const members = useOrganizationState(state => selectTable(state, 'members'));
  const colleagues = Array.from(members.values())
    .filter(member => member.active && member.id !== currentMember.id)
    .sort((left, right) => left.display_name.localeCompare(right.display_name));
  return [currentMember, ...colleagues];
}
