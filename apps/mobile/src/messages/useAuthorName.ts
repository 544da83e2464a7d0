import type { Message } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '../rules/initials';
import { useMemberName, useSession } from '../session/sessionContext';

/** Returns the short name that a preview or a quote gives to a message's author. */
export function useAuthorName(kind: Message['author_kind'], memberId: string | null): string {
  const { t } = useTranslation();
  const isOwn = useSession().membership.id === memberId;
  const memberName = useMemberName(memberId);
  switch (kind) {
    case 'customer':
      return t('messages.customer');
    case 'ai':
      return t('inbox.row.ai');
    case 'member':
      if (memberId === null) {
        return t('messages.businessAppShort');
      }
      return isOwn ? t('inbox.row.you') : getFirstName(memberName);
  }
}
