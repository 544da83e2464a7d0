import type { Lead } from '@baton/contracts';
import { spacing } from '@baton/design';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { defineLeadList } from '../leads/leadList';
import { LeadRow } from '../leads/LeadRow';
import { PipelineTotals } from '../leads/PipelineTotals';
import { StageFilterBar } from '../leads/StageFilterBar';
import { useLeadSummary } from '../leads/useLeadSummary';
import { useStackNavigation } from '../routes/useStackNavigation';
import type { LeadStage } from '../rules/leadStages';
import { hasPermission } from '../rules/permissions';
import { SEARCH_DEBOUNCE_MS } from '../rules/searchQuery';
import { OfflineBanner } from '../session/OfflineBanner';
import { ListPlaceholder, usePagedListProps } from '../session/PagedListView';
import { useCurrentMember } from '../session/sessionContext';
import { TabHeader } from '../session/TabHeader';
import { usePagedList } from '../session/usePagedList';
import { EmptyState } from '../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../ui/FloatingButton';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { useDebouncedValue } from '../ui/useDebouncedValue';

export function LeadsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canManage = hasPermission(useCurrentMember(), 'manage_leads');
  const summary = useLeadSummary();
  const [stage, setStage] = useState<LeadStage>();
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDebouncedValue(searchText?.trim() ?? '', SEARCH_DEBOUNCE_MS);
  const list = usePagedList(useMemo(() => defineLeadList({ stage, q: query }), [stage, query]));
  const listProps = usePagedListProps(list);
  const isSearching = searchText !== null;

  const emptyState =
    stage || query ? (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('leads.noMatches.title')}
        message={t('leads.noMatches.message')}
      />
    ) : (
      <EmptyState
        icon="account-star-outline"
        title={t('leads.empty.title')}
        message={t(canManage ? 'leads.empty.forManager' : 'leads.empty.forAgent')}
      />
    );

  return (
    <Screen>
      <TabHeader
        title={t('leads.title')}
        trailing={
          <IconButton
            variant="raised"
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'leads.closeSearch' : 'leads.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        }
      />
      <OfflineBanner detail={t('leads.offline')} />
      {isSearching && (
        <SearchField
          autoFocus
          label={t('customers.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.toolbar}
        />
      )}
      {/* The totals and filters scroll with the rows, because large text makes them tall. */}
      <FlashList
        {...listProps}
        key={query}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {!isSearching && (
              <View style={styles.toolbar}>
                <PipelineTotals summary={summary} />
              </View>
            )}
            <StageFilterBar stage={stage} summary={summary} onChange={setStage} />
          </>
        }
        ListEmptyComponent={<ListPlaceholder list={list} emptyState={emptyState} />}
      />
      {canManage && (
        <FloatingButton
          label={t('leads.new')}
          onPress={() => navigation.navigate('LeadEditor', {})}
        />
      )}
    </Screen>
  );
}

function renderRow({ item }: { item: Lead }): ReactElement {
  return <LeadRow lead={item} />;
}

const styles = StyleSheet.create({
  list: { ...FLOATING_BUTTON_CLEARANCE, flexGrow: 1 },
  toolbar: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
