import type { Conversation } from '@baton/contracts';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedListView } from '../session/PagedListView';
import { useSession } from '../session/sessionContext';
import { usePagedList } from '../session/usePagedList';
import { EmptyState } from '../ui/EmptyState';
import { EmptyInbox } from './EmptyInbox';
import {
  DEFAULT_INBOX_QUERY,
  defineInboxList,
  hasExtraFilters,
  type InboxQuery,
} from './inboxList';
import { SwipeableConversationRow } from './SwipeableConversationRow';

interface ConversationListProps {
  query: InboxQuery;
  onQueryChange: (query: InboxQuery) => void;
}

export function ConversationList({ query, onQueryChange }: ConversationListProps): ReactNode {
  const { t } = useTranslation();
  const memberId = useSession().membership.id;
  const definition = useMemo(() => defineInboxList(query, memberId), [query, memberId]);
  const list = usePagedList(definition);

  const emptyState =
    query.filter === 'all' && !hasExtraFilters(query) ? (
      <EmptyInbox onQueryChange={onQueryChange} />
    ) : (
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('inbox.noMatches.title')}
        message={t('inbox.noMatches.message')}
        action={{
          label: t('inbox.noMatches.action'),
          onPress: () => onQueryChange(DEFAULT_INBOX_QUERY),
        }}
      />
    );

  return (
    <PagedListView
      key={definition.key}
      list={list}
      renderItem={renderRow}
      emptyState={emptyState}
    />
  );
}

function renderRow({ item }: { item: Conversation }): ReactElement {
  return <SwipeableConversationRow conversation={item} />;
}
