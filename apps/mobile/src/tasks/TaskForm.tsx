import type { NewTaskRequest, Task } from '@baton/contracts';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTask, deleteTask, updateTask } from '../api/tasks';
import { CustomerField } from '../customers/CustomerField';
import type { NewTaskDefaults } from '../routes/routes';
import { useStackNavigation } from '../routes/useStackNavigation';
import { MAX_TASK_TITLE_LENGTH } from '../rules/limits';
import { canDeleteNoteOrTask } from '../rules/permissions';
import { validateText } from '../session/formFields';
import { FormLayout } from '../session/FormLayout';
import { MemberField } from '../session/MemberField';
import { useCurrentMember, useSession } from '../session/sessionContext';
import { useIdempotentRequest } from '../session/useIdempotentRequest';
import { useRowDeletion } from '../session/useRowDeletion';
import { mergeRows } from '../state/store';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/toast';
import { DueField } from './DueField';
import { useTaskCompletion } from './useTaskCompletion';

type TaskValues = Required<Omit<NewTaskRequest, 'client_id' | 'done' | 'lead_id'>>;

interface TaskFormProps extends NewTaskDefaults {
  /** Omitted for a new task. */
  task?: Task;
}

export function TaskForm({
  task,
  customerId,
  customerName,
  leadId,
  initialTitle = '',
}: TaskFormProps): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const member = useCurrentMember();
  const createTaskOnce = useIdempotentRequest(createTask);
  const confirmDeletion = useRowDeletion('tasks', deleteTask);
  const form = useForm<TaskValues>({
    defaultValues: {
      title: task?.title ?? initialTitle,
      due_at: task?.due_at ?? null,
      assignee_id: task?.assignee_id ?? member.id,
      customer_id: task?.customer_id ?? customerId ?? null,
    },
  });
  const titleLimits = { maxLength: MAX_TASK_TITLE_LENGTH, blankMessage: t('tasks.blankTitle') };
  const deletion =
    task && canDeleteNoteOrTask(member, task.created_by)
      ? { label: t('tasks.deletion.label'), run: () => confirmDeletion(task.id) }
      : undefined;

  async function saveTask(values: TaskValues, changes: Partial<TaskValues>): Promise<void> {
    const row = await (task
      ? updateTask(api, task.id, changes)
      : createTaskOnce(api, { ...values, lead_id: leadId }));
    mergeRows(store, 'tasks', [row]);
    // The previous screen may not list this task, so nothing else would confirm the save.
    showToast(t('tasks.saved'));
  }

  return (
    <FormLayout
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      form={form}
      onSave={saveTask}
      deletion={deletion}
    >
      <FormTextField
        autoFocus={!task}
        control={form.control}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.titlePlaceholder')}
        enterKeyHint="done"
        rules={{ validate: title => validateText(title, titleLimits, t) }}
      />
      <Controller
        control={form.control}
        name="due_at"
        render={({ field, fieldState }) => (
          <DueField
            dueAt={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <MemberField control={form.control} name="assignee_id" label={t('tasks.fields.assignee')} />
      <Controller
        control={form.control}
        name="customer_id"
        render={({ field }) => (
          <CustomerField
            customerId={field.value}
            initialName={task?.customer_name ?? customerName}
            onChange={field.onChange}
          />
        )}
      />
      {task && <TaskActions task={task} />}
    </FormLayout>
  );
}

function TaskActions({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const completion = useTaskCompletion(task.id);
  const customerId = task.customer_id;
  return (
    <Card>
      <ListRow
        icon={task.done ? 'restore' : 'check-circle-outline'}
        color="accent"
        title={t(task.done ? 'tasks.markOpen' : 'tasks.markDone')}
        isDisabled={completion.isBusy}
        onPress={() => completion.run(!task.done)}
      />
      {customerId && (
        <ListRow
          icon="card-account-details-outline"
          title={t('customers.view')}
          trailing={<Icon name="chevron-right" color="textSubtle" />}
          onPress={() => navigation.navigate('CustomerProfile', { customerId })}
        />
      )}
    </Card>
  );
}
