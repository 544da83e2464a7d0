import { useTranslation } from 'react-i18next';

import { updateTask } from '../api/tasks';
import type { Action } from '../session/useAction';
import { useRowMutation } from '../session/useRowMutation';
import { showToast } from '../ui/toast';

/** An action that sets the task's `done`. Completing it offers Undo. */
export function useTaskCompletion(taskId: string): Action<[done: boolean]> {
  const { t } = useTranslation();
  const undo = useRowMutation('tasks', api => updateTask(api, taskId, { done: false }));
  return useRowMutation(
    'tasks',
    (api, done: boolean) => updateTask(api, taskId, { done }),
    task => {
      if (task.done) {
        showToast(t('tasks.completed'), { action: { label: t('common.undo'), onPress: undo.run } });
      }
    }
  );
}
