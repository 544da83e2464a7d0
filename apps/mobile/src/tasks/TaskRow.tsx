import type { Task } from '@baton/contracts';
import { radius, spacing } from '@baton/design';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLinkedCustomerName } from '../customers/useLinkedCustomerName';
import { useNow } from '../native/useNow';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatDueTime, getTaskGroupName } from '../rules/taskSchedule';
import { useMemberName } from '../session/sessionContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useTaskCompletion } from './useTaskCompletion';

export interface TaskRowProps {
  task: Task;
  /** Whose name the second line shows. */
  detail: 'customer' | 'assignee';
  /** Consecutive rows of a virtualized list draw one card between them. */
  isFirst: boolean;
  isLast: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  detail,
  isFirst,
  isLast,
}: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const now = useNow('minute');
  const names = {
    customer: useLinkedCustomerName(task.customer_id, task.customer_name) ?? t('customers.none'),
    assignee: useMemberName(task.assignee_id),
  };
  const isOverdue = !task.done && getTaskGroupName(task.due_at, now) === 'overdue';

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {/* The key stops a recycled row from inheriting another task's pending request. */}
      <TaskCheckbox key={task.id} task={task} />
      <Touchable
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={[styles.content, !isLast && styles.divided]}
      >
        <View style={styles.line}>
          <View style={styles.texts}>
            <Text
              variant="bodyStrong"
              color={task.done ? 'textSubtle' : 'text'}
              style={task.done && styles.completed}
            >
              {task.title}
            </Text>
            <Text variant="detail" color="textSubtle" numberOfLines={2}>
              {names[detail]}
            </Text>
          </View>
          <View style={styles.dueTime}>
            {task.due_at && (
              <Text variant="detailStrong" color={isOverdue ? 'danger' : 'textSubtle'}>
                {formatDueTime(task.due_at, now, t)}
              </Text>
            )}
            {isOverdue && (
              <Icon
                name="alert-circle-outline"
                size={16}
                color="danger"
                label={t('tasks.groups.overdue')}
              />
            )}
          </View>
        </View>
      </Touchable>
    </View>
  );
});

function TaskCheckbox({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const completion = useTaskCompletion(task.id);
  // The new state shows at the tap, and reverts if the request fails.
  const [requestedState, setRequestedState] = useState(task.done);
  const isChecked = completion.isBusy ? requestedState : task.done;

  function toggleTask(): void {
    setRequestedState(!task.done);
    completion.run(!task.done);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={task.title}
      onPress={toggleTask}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'success' : 'textSubtle'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    paddingRight: spacing.lg,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
    marginTop: spacing.xs,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
  },
  checkbox: { alignItems: 'center', justifyContent: 'center', width: 50 },
  // Yoga resolves a percentage minWidth in `line` against the width of `content`.
  content: { flex: 1, paddingVertical: spacing.md },
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  divided: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  texts: { flex: 1, minWidth: '60%' },
  dueTime: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  completed: { textDecorationLine: 'line-through' },
}));
