import { spacing } from '@baton/design';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskGroup } from '../rules/taskSchedule';
import { PagedListView } from '../session/PagedListView';
import { EmptyState } from '../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { SectionLabel } from '../ui/SectionLabel';
import { TaskRow, type TaskRowProps } from './TaskRow';
import { useOpenTasks } from './useOpenTasks';

type ListItem = { id: string } & (
  { type: 'heading'; group: TaskGroup } | { type: 'task'; props: TaskRowProps }
);

export function GroupedTaskList(): ReactNode {
  const { t } = useTranslation();
  const { list, groups } = useOpenTasks();
  const items = useMemo(() => groups.flatMap(buildGroupItems), [groups]);
  return (
    <PagedListView
      list={{ ...list, rows: items }}
      renderItem={renderItem}
      getItemType={item => item.type}
      contentContainerStyle={FLOATING_BUTTON_CLEARANCE}
      emptyState={
        <EmptyState
          icon="checkbox-marked-circle-outline"
          tone="success"
          title={t('tasks.empty.title')}
          message={t('tasks.empty.message')}
        />
      }
    />
  );
}

function buildGroupItems(group: TaskGroup): ListItem[] {
  const lastIndex = group.tasks.length - 1;
  const taskItems = group.tasks.map((task, index): ListItem => ({
    id: task.id,
    type: 'task',
    props: { task, detail: 'customer', isFirst: index === 0, isLast: index === lastIndex },
  }));
  return [{ id: group.name, type: 'heading', group }, ...taskItems];
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return item.type === 'heading' ? <GroupHeading {...item.group} /> : <TaskRow {...item.props} />;
}

function GroupHeading({ name, tasks }: TaskGroup): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <SectionLabel
        label={`${t(`tasks.groups.${name}`)} · ${tasks.length}`}
        color={name === 'overdue' ? 'danger' : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
