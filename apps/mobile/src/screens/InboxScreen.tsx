import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationList } from '../inbox/ConversationList';
import { InboxFilterBar } from '../inbox/InboxFilterBar';
import { InboxFilterSheet } from '../inbox/InboxFilterSheet';
import { DEFAULT_INBOX_QUERY, hasExtraFilters } from '../inbox/inboxList';
import { NotificationHint } from '../push/NotificationHint';
import { InboxSearchButton } from '../search/InboxSearchButton';
import { FailedMessageBanner } from '../session/FailedMessageBanner';
import { OfflineBanner } from '../session/OfflineBanner';
import { TabHeader } from '../session/TabHeader';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState(DEFAULT_INBOX_QUERY);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  return (
    <Screen>
      <TabHeader
        title={t('inbox.title')}
        trailing={
          <IconButton
            variant={hasExtraFilters(query) ? 'primary' : 'raised'}
            icon="tune-variant"
            label={t('inbox.filterSheet.title')}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        }
      />
      <InboxSearchButton />
      <InboxFilterBar query={query} onChange={setQuery} />
      <OfflineBanner />
      <FailedMessageBanner />
      <NotificationHint />
      <ConversationList query={query} onQueryChange={setQuery} />
      {isFilterSheetOpen && (
        <InboxFilterSheet
          query={query}
          onChange={setQuery}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
