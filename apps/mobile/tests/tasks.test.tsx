import { screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';

import { buildColleague } from './support/builders';
import { buildCustomer, buildTask, saveEditableRow } from './support/customerRecords';
import { createSignedInEnvironment, restartProcess } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderThread,
  selectOption,
} from './support/renderApp';

let environment, server;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 10, 45));
  environment = await createSignedInEnvironment();
  server = environment.server;
  server.setRoute('POST /tasks', ({ body }) => server.saveRow('tasks', buildTask(body)));
});

function saveOwnTask(fields = {}) {
  return saveEditableRow(
    server,
    'tasks',
    buildTask({ assignee_id: environment.member.id, ...fields })
  );
}

async function openTasksTab() {
  await renderApp(environment);
  await pressElement(screen.getByText('Tasks'));
}

it("lists neither a colleague's tasks nor completed ones", async () => {
  await openTasksTab();

  await applyChange(() => {
    server.saveRow('tasks', buildTask());
    saveOwnTask({ done: true });
  });

  expect(screen.getByText('No open tasks')).toBeOnTheScreen();
});

it('counts a task on the tab once it is overdue', async () => {
  saveOwnTask({ due_at: DateTime.utc().plus({ minutes: 5 }).toISO() });
  await renderApp(environment);
  expect(screen.queryByLabelText(/overdue/)).toBeNull();

  await applyChange(() => environment.device.clock.shiftTime({ minutes: 6 }), 10_000);

  expect(screen.getByLabelText('Tasks, 1 overdue')).toBeOnTheScreen();
});

it('groups the tasks of every page', async () => {
  const [firstTask, secondTask] = [1, 2].map(() =>
    buildTask({ assignee_id: environment.member.id })
  );
  server.setRoute('GET /tasks', ({ params }) =>
    params.cursor
      ? { results: [secondTask], next: null }
      : { results: [firstTask], next: '/tasks?cursor=2' }
  );

  await openTasksTab();

  expect(screen.getByText('No date · 2')).toBeOnTheScreen();
});

it('restores a completed task on Undo', async () => {
  saveOwnTask();
  await openTasksTab();
  await pressElement(screen.getByRole('checkbox'));
  expect(screen.queryByText('Send the quote')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Send the quote' })).not.toBeChecked();
});

it('leaves a task open when completing it fails', async () => {
  saveOwnTask();
  await openTasksTab();
  server.failure = new HttpFailure(null);

  await pressElement(screen.getByRole('checkbox'));

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

it('shows loaded tasks after an offline restart', async () => {
  saveOwnTask();
  await openTasksTab();
  await applyChange(() => environment.device.lifecycle.setState('background'), 5000);
  screen.unmount();
  server.failure = new HttpFailure(null);

  environment = await restartProcess(environment);
  await openTasksTab();

  expect(screen.getByText('Send the quote')).toBeOnTheScreen();
});

it('saves the chosen due time, assignee and customer', async () => {
  const colleague = server.saveRow('members', buildColleague());
  const customer = server.saveRow('customers', buildCustomer());
  await openTasksTab();

  await pressButton('New task');
  await fillField('Title', 'Call back');
  await selectOption('Tomorrow');
  await pressButton('Ana Morales');
  await selectOption(/Dan Kim/);
  await pressButton('No customer');
  await selectOption(/Lucía/);
  await pressButton('Save');

  expect(server.listRequests('POST /tasks').map(request => request.body)).toEqual([
    {
      title: 'Call back',
      due_at: DateTime.local(2027, 1, 11, 9).toISO(),
      assignee_id: colleague.id,
      customer_id: customer.id,
      client_id: expect.any(String),
    },
  ]);
});

it("names the thread's customer before the profile has loaded", async () => {
  await renderThread(environment, { customer_name: 'Hotel Alameda' });

  await pressButton('More actions');
  await pressButton('Add task');

  expect(screen.getByRole('button', { name: 'Hotel Alameda' })).toBeOnTheScreen();
});

it('unlinks the customer of a task', async () => {
  const task = saveOwnTask({ customer_id: 'customer', customer_name: 'Hotel Alameda' });
  await openTasksTab();
  await pressButton(/Send the quote/);

  await pressButton('Hotel Alameda');
  await selectOption('No customer');
  await pressButton('Save');

  expect(server.listRequests(`PATCH /tasks/${task.id}`)[0].body).toEqual({ customer_id: null });
});

it.each([
  [0, 'Give the task a title.'],
  [141, 'This has 141 characters. The limit is 140.'],
])('refuses a title of %i characters', async (length, expectedMessage) => {
  await openTasksTab();

  await pressButton('New task');
  await fillField('Title', 'x'.repeat(length));
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("deletes the agent's own task after confirmation", async () => {
  const task = saveOwnTask({ created_by: environment.member.id });
  server.setRoute(`DELETE /tasks/${task.id}`, () => server.deleteRow('tasks', task));
  await openTasksTab();

  await pressButton(/Send the quote/);
  await pressButton('Delete task');
  await pressButton('Delete');

  expect(screen.getByText('No open tasks')).toBeOnTheScreen();
});

it('hides Delete from an agent on a task that a colleague wrote', async () => {
  saveOwnTask();
  await openTasksTab();

  await pressButton(/Send the quote/);

  expect(screen.getByText('Edit task')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete task' })).toBeNull();
});
