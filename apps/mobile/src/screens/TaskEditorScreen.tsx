import type { ReactNode } from 'react';

import { fetchTask } from '../api/tasks';
import type { ScreenProps } from '../routes/routes';
import { RowScreen } from '../session/RowScreen';
import { TaskForm } from '../tasks/TaskForm';
import { Screen } from '../ui/Screen';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  const { taskId, ...defaults } = route.params;
  return taskId ? (
    <RowScreen resource="tasks" id={taskId} fetchRow={fetchTask}>
      {task => <TaskForm task={task} />}
    </RowScreen>
  ) : (
    <Screen>
      <TaskForm {...defaults} />
    </Screen>
  );
}
