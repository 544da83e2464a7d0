import { fetchCustomerTasks, fetchOpenTasks } from '../api/tasks';
import { getCreationKey } from '../rules/sortKey';
import type { ListDefinition } from '../sync/lists';

const TASK_LIST = { resource: 'tasks', getSortKey: getCreationKey, order: 'descending' } as const;

/** Loads every page at once, because the groups and the overdue count need every task. */
export function defineOpenTaskList(assigneeId: string): ListDefinition<'tasks'> {
  return {
    ...TASK_LIST,
    key: `tasks/open/${assigneeId}`,
    fetchPage: async api => ({ rows: await fetchOpenTasks(api, assigneeId), nextCursor: null }),
    includesRow: row => row.assignee_id === assigneeId && !row.done,
  };
}

export function defineCustomerTaskList(customerId: string): ListDefinition<'tasks'> {
  return {
    ...TASK_LIST,
    key: `tasks/customer/${customerId}`,
    fetchPage: (api, cursor) => fetchCustomerTasks(api, customerId, cursor),
    includesRow: row => row.customer_id === customerId,
  };
}
