import { memo, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '../api/client';
import { fetchConversationCounts } from '../api/conversations';
import { useLiveSummary } from '../session/useLiveSummary';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
import { INBOX_FILTERS, type InboxQuery } from './inboxList';

interface InboxFilterBarProps {
  query: InboxQuery;
  onChange: (query: InboxQuery) => void;
}

export const InboxFilterBar = memo(function InboxFilterBar({
  query,
  onChange,
}: InboxFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { mode, status } = query;
  const fetchCounts = useCallback((api: ApiClient) => fetchConversationCounts(api, mode), [mode]);
  const openCounts = useLiveSummary('conversations', fetchCounts);

  return (
    <ChipBar>
      {status === 'closed' && (
        <RemovableChip
          name={t('inbox.statuses.closed')}
          onRemove={() => onChange({ ...query, status: 'open' })}
        />
      )}
      {mode && (
        <RemovableChip
          name={t(`common.modes.${mode}`)}
          onRemove={() => onChange({ ...query, mode: undefined })}
        />
      )}
      {INBOX_FILTERS.map(filter => (
        <Chip
          key={filter}
          label={t(`inbox.filters.${filter}`)}
          count={filter !== 'all' && status === 'open' ? openCounts?.[filter] : undefined}
          isSelected={filter === query.filter}
          onPress={() => onChange({ ...query, filter })}
        />
      ))}
    </ChipBar>
  );
});

function RemovableChip({ name, onRemove }: { name: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={name}
      trailingIcon="close"
      accessibilityLabel={t('inbox.filterSheet.remove', { name })}
      onPress={onRemove}
    />
  );
}
