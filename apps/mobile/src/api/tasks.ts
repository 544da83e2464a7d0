import type { NewTaskRequest, PatchedTaskFieldsRequest, Task } from '@baton/contracts';

import { type ApiClient, getJson, patchJson, postJson } from './client';
import { fetchAllRows, fetchPage, type Page } from './pages';

export function fetchOpenTasks(api: ApiClient, assigneeId: string): Promise<Task[]> {
  return fetchAllRows(api, '/tasks', { assignee_id: assigneeId, done: false });
}

export function fetchCustomerTasks(
  api: ApiClient,
  customerId: string,
  cursor: string | null
): Promise<Page<Task>> {
  return fetchPage(api, '/tasks', { customer_id: customerId }, cursor);
}

export function fetchTask(api: ApiClient, id: string): Promise<Task> {
  return getJson(api, `/tasks/${id}`);
}

export function createTask(api: ApiClient, fields: NewTaskRequest): Promise<Task> {
  return postJson(api, '/tasks', fields);
}

export function updateTask(
  api: ApiClient,
  id: string,
  changes: PatchedTaskFieldsRequest
): Promise<Task> {
  return patchJson(api, `/tasks/${id}`, changes);
}

export async function deleteTask(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/tasks/${id}`);
}
