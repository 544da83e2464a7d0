import type { Customer, Lead, Note, Task } from '@baton/contracts';

import { buildRecord } from './builders';
import type { FakeServer } from './FakeServer';

export function buildCustomer(fields: Partial<Customer> = {}): Customer {
  return {
    ...buildRecord(),
    name: 'Lucía Fernández',
    phone: '+525555500142',
    email: 'lucia@example.com',
    wa_id: '5215555500142',
    wa_user_id: null,
    web_visitor_id: null,
    tags: [],
    ...fields,
  };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    ...buildRecord(),
    customer_id: 'customer',
    conversation_id: null,
    author_id: 'colleague',
    body: 'floor price 740',
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    ...buildRecord(),
    title: 'Send the quote',
    due_at: null,
    done: false,
    assignee_id: 'colleague',
    created_by: 'colleague',
    customer_id: null,
    customer_name: null,
    ...fields,
  };
}

export function buildLead(fields: Partial<Lead> = {}): Lead {
  return {
    ...buildRecord(),
    name: 'Café Nube',
    phone: null,
    email: null,
    value_cents: null,
    stage: 'new',
    source: 'manual',
    owner_id: 'colleague',
    customer_id: null,
    customer_name: null,
    closed_at: null,
    ...fields,
  };
}

/** Stores `row`, and makes the server accept a PATCH of it. */
export function saveEditableRow(server: FakeServer, resource: string, row) {
  server.setRoute(`PATCH /${resource}/${row.id}`, ({ body }) =>
    server.saveRow(resource, {
      ...server.listRows(resource).find(({ id }) => id === row.id),
      ...body,
    })
  );
  return server.saveRow(resource, row);
}
