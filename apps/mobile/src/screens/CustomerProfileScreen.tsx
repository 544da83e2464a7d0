import type { Conversation, Customer, Note, Task } from '@baton/contracts';
import { spacing } from '@baton/design';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fetchCustomer } from '../api/customers';
import { defineHistoryList } from '../customers/customerLists';
import { DetailsCard } from '../customers/DetailsCard';
import { HistoryRow } from '../customers/HistoryRow';
import { ProfileSummary } from '../customers/ProfileSummary';
import { CreateLeadRow, LinkedLeadRow } from '../leads/LinkedLeadRow';
import { useCustomerLeads } from '../leads/useCustomerLeads';
import { defineNoteList } from '../notes/noteLists';
import type { ScreenProps } from '../routes/routes';
import { OfflineBanner } from '../session/OfflineBanner';
import { ListPlaceholder, usePagedListProps } from '../session/PagedListView';
import { RowScreen } from '../session/RowScreen';
import { usePagedList } from '../session/usePagedList';
import { defineCustomerTaskList } from '../tasks/taskLists';
import { TaskRow } from '../tasks/TaskRow';
import { NoteBubble } from '../thread/NoteBubble';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { StackHeader } from '../ui/StackHeader';

const TAB_NAMES = ['history', 'notes', 'tasks'] as const;
const TAB_ICONS = {
  history: 'forum-outline',
  notes: 'note-text-outline',
  tasks: 'checkbox-marked-circle-outline',
} as const;

type TabName = (typeof TAB_NAMES)[number];
type TabRow = Conversation | Note | Task;

export function CustomerProfileScreen({
  route,
  navigation,
}: ScreenProps<'CustomerProfile'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  return (
    <RowScreen resource="customers" id={customerId} fetchRow={fetchCustomer}>
      {customer => (
        <>
          <StackHeader
            trailing={
              <Button
                variant="link"
                label={t('forms.edit')}
                onPress={() => navigation.navigate('CustomerEditor', { customerId })}
              />
            }
          />
          <OfflineBanner detail={t('forms.offline')} />
          <ProfileContent customer={customer} />
        </>
      )}
    </RowScreen>
  );
}

function ProfileContent({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { id } = customer;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [tabName, setTabName] = useState<TabName>('history');
  const { leads, canCreateLead } = useCustomerLeads(id);
  const lists = {
    history: usePagedList(useMemo(() => defineHistoryList(id), [id])),
    notes: usePagedList(useMemo(() => defineNoteList('customer_id', id), [id])),
    tasks: usePagedList(useMemo(() => defineCustomerTaskList(id), [id])),
  };
  const list = lists[tabName];
  const listProps = usePagedListProps<TabRow>(list);

  function getTabLabel(name: TabName): string {
    const { rows, hasMore } = lists[name];
    const label = t(`customers.tabs.${name}.label`);
    return name === 'history' || rows.length === 0
      ? label
      : `${label} ${rows.length}${hasMore ? '+' : ''}`;
  }

  function renderRow({ item }: { item: TabRow }): ReactElement {
    if ('mode' in item) {
      return <HistoryRow conversation={item} />;
    }
    if ('done' in item) {
      return (
        <TaskRow
          task={item}
          detail="assignee"
          isFirst={item === list.rows[0]}
          isLast={item === list.rows.at(-1)}
        />
      );
    }
    return (
      <View style={styles.note}>
        <NoteBubble note={item} showsDay />
      </View>
    );
  }

  // Unlike PagedListView, this keeps the header and its scroll position while a tab is empty.
  return (
    <FlashList
      {...listProps}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <ProfileSummary customer={customer} />
          <DetailsCard customer={customer}>
            {leads.map(lead => (
              <LinkedLeadRow key={lead.id} lead={lead} />
            ))}
            {canCreateLead && <CreateLeadRow customerId={id} />}
          </DetailsCard>
          <SegmentedTabs
            value={tabName}
            options={TAB_NAMES}
            getLabel={getTabLabel}
            onChange={setTabName}
          />
        </View>
      }
      ListEmptyComponent={
        <ListPlaceholder
          list={list}
          emptyState={
            <EmptyState
              icon={TAB_ICONS[tabName]}
              title={t(`customers.tabs.${tabName}.emptyTitle`)}
              message={t(`customers.tabs.${tabName}.emptyMessage`)}
            />
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  note: { paddingHorizontal: spacing.lg },
});
