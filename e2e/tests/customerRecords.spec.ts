import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a won lead converts to a customer and stays read-only', async ({
  app,
  organization,
  supervisorApi,
}) => {
  await app.signIn(organization.emails.supervisor);
  await app.openTab('Leads');
  await app.getButton('New lead').click();
  await app.getField('Name').fill('Café Nube');
  await app.getField('Phone').fill('(55) 5550-0142');
  await app.getField('Estimated value (MXN)').fill('1.234,50');
  await app.getButton('Save').click();

  await app.getButton('Mark as won').click();
  await expect(app.getText('This lead is won. Reopen it to make changes.')).toBeVisible();
  await app.getButton('Convert to customer').click();

  await expect(app.getButton('Customer Café Nube')).toBeVisible();
  await expect(app.getButton('Edit')).toBeHidden();
  const [customer] = await supervisorApi.listRows('/customers');
  expect(await supervisorApi.listRows('/leads')).toMatchObject([
    { stage: 'won', customer_id: customer.id, phone: '+525555500142', value_cents: 123_450 },
  ]);
});

test('a toast does not cover the floating button', async ({ app, organization }) => {
  await app.signIn(organization.emails.agent);
  await app.openTab('Tasks');
  await app.getButton('New task').click();
  await app.getField('Title').fill('Call the nursery');

  await app.getButton('Save').click();

  await expect(async () => {
    const toastBox = (await app.getText('Task saved').boundingBox())!;
    const buttonBox = (await app.getButton('New task').boundingBox())!;
    expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
  }).toPass({ timeout: 30_000 });
});

test.describe('in a thread', () => {
  test.beforeEach(async ({ app, organization, visitor, startConversation }) => {
    await startConversation('human');
    await app.signIn(organization.emails.agent);
    await app.openThread(visitor.name);
  });

  test('a task due yesterday, added on the profile, is listed under Overdue', async ({
    app,
    visitor,
  }) => {
    await app.getRow(visitor.name).click();
    await app.getButton('Add task').click();
    await app.getField('Title').fill('Send the quote');
    await app.getButton('Pick a date and time').click();
    await app.getButton('Previous day').click();
    await app.getButton('Done').click();
    await app.getButton('Save').click();
    await expect(app.getText('Tasks 1')).toBeVisible();

    await app.getButton('Back').click();
    await app.getButton('Back').click();
    await app.openTab('Tasks, 1 overdue');

    await expect(app.getText('Overdue · 1')).toBeVisible();
    await expect(app.getRow('Send the quote')).toContainText(visitor.name);
  });

  test('a note shows to the team and never reaches the visitor', async ({ app, visitor }) => {
    await app.openTab('Note');
    await app.getField('Internal note').fill('floor price 740');
    await app.getButton('Save note').click();
    await expect(app.getText(/Internal note ·/)).toBeVisible();

    await app.openTab('Reply');
    await app.sendMessage('It costs 890.');

    await expect.poll(visitor.listReplies).toEqual(['It costs 890.']);
  });

  test("a colleague's edit appears on the open profile", async ({
    app,
    visitor,
    supervisorApi,
  }) => {
    await app.getRow(visitor.name).click();
    await expect(app.getButton('Edit')).toBeVisible();
    const [customer] = await supervisorApi.listRows('/customers');

    await supervisorApi.sendRequest('PATCH', `/customers/${customer.id}`, { tags: ['wholesale'] });

    await expect(app.getText('wholesale')).toBeVisible();
  });
});

test("scrolling a profile's Tasks tab loads its older pages", async ({
  app,
  organization,
  supervisorApi,
}) => {
  const customer = await supervisorApi.post('/customers', { name: 'Café Nube' });
  await supervisorApi.post('/leads', { name: 'Terrace', customer_id: customer.id });
  for (let index = 1; index <= 35; index++) {
    await supervisorApi.post('/tasks', {
      title: `Task ${index}`,
      customer_id: customer.id,
      done: true,
    });
  }
  await app.signIn(organization.emails.agent);
  await app.openTab('Leads');
  await app.getRow('Terrace').click();
  await app.getButton('Customer Café Nube').click();
  await app.openTab('Tasks 30+');

  await app.scrollUntilVisible(app.getText('Task 1'), 2000);
});
