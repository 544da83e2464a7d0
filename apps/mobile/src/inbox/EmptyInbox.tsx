import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListPlaceholder } from '../session/PagedListView';
import { useSession } from '../session/sessionContext';
import { usePagedList } from '../session/usePagedList';
import { EmptyState } from '../ui/EmptyState';
import { defineInboxList, type InboxQuery } from './inboxList';

const CLOSED_QUERY: InboxQuery = { filter: 'all', status: 'closed' };

interface EmptyInboxProps {
  onQueryChange: (query: InboxQuery) => void;
}

/** Distinguishes a team that has closed every conversation from one that has never had any. */
export function EmptyInbox({ onQueryChange }: EmptyInboxProps): ReactNode {
  const { t } = useTranslation();
  const memberId = useSession().membership.id;
  const closedList = usePagedList(
    useMemo(() => defineInboxList(CLOSED_QUERY, memberId), [memberId])
  );

  if (closedList.rows.length > 0) {
    return (
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('inbox.allClosed.title')}
        message={t('inbox.allClosed.message')}
        action={{ label: t('inbox.allClosed.action'), onPress: () => onQueryChange(CLOSED_QUERY) }}
      />
    );
  }
  const emptyState = (
    <EmptyState
      icon="forum-outline"
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
    />
  );
  return <ListPlaceholder list={closedList} emptyState={emptyState} />;
}
