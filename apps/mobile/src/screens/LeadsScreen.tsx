import type { Lead } from '@baton/contracts';
import { spacing } from '@baton/design';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { defineLeadList } from '../leads/leadList';
import { LeadRow } from '../leads/LeadRow';
import { PipelineTotals } from '../leads/PipelineTotals';
import { useLeadSummary } from '../leads/useLeadSummary';
import { useStackNavigation } from '../routes/useStackNavigation';
import { LEAD_STAGES, type LeadStage } from '../rules/leadStages';
import { hasPermission } from '../rules/permissions';
import { SEARCH_DEBOUNCE_MS } from '../rules/searchQuery';
import { OfflineBanner } from '../session/OfflineBanner';
import { PagedListView } from '../session/PagedListView';
import { useCurrentMember } from '../session/sessionContext';
import { TabHeader } from '../session/TabHeader';
import { usePagedList } from '../session/usePagedList';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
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
  const definition = useMemo(() => defineLeadList({ stage, q: query }), [stage, query]);
  const list = usePagedList(definition);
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
      <View style={styles.toolbar}>
        {isSearching ? (
          <SearchField
            autoFocus
            label={t('customers.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : (
          <PipelineTotals summary={summary} />
        )}
      </View>
      <ChipBar>
        <Chip label={t('leads.all')} isSelected={!stage} onPress={() => setStage(undefined)} />
        {LEAD_STAGES.map(name => (
          <Chip
            key={name}
            label={t(`leads.stages.${name}`)}
            count={summary?.[name]}
            isSelected={name === stage}
            onPress={() => setStage(name)}
          />
        ))}
      </ChipBar>
      <OfflineBanner detail={t('leads.offline')} />
      <PagedListView
        key={definition.key}
        list={list}
        renderItem={renderRow}
        emptyState={emptyState}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={FLOATING_BUTTON_CLEARANCE}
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
  toolbar: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
