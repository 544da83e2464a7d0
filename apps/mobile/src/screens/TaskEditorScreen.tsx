import type { ReactNode } from 'react';

import { fetchTask } from '../api/tasks';
import type { ScreenProps } from '../routes/routes';
import { RowScreen } from '../session/RowScreen';
import { TaskForm } from '../tasks/TaskForm';
import { Screen } from '../ui/Screen';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  const { taskId, customerId, initialTitle } = route.params;
  return taskId ? (
    <RowScreen resource="tasks" id={taskId} fetchRow={fetchTask}>
      {task => <TaskForm task={task} />}
    </RowScreen>
  ) : (
    <Screen>
      <TaskForm customerId={customerId} initialTitle={initialTitle} />
    </Screen>
  );
}
