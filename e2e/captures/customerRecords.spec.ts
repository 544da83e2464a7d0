import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';

test.describe('with sample data', () => {
  test.beforeEach(async ({ app }) => {
    await openSampleOrganization(app);
  });

  test('notes and the customer profile', async ({ app, page }) => {
    await app.openThread('Rafael Souza');
    await app.openTab('Note');
    await captureScreen(page, 'thread-note');
    await app.selectMenuItem('Add note');
    await captureScreen(page, 'note-editor');
    await app.getButton('Back').click();
    await app.getButton('Back').click();

    await app.openThread('Lucía Fernández');
    await app.getRow('Lucía Fernández').click();
    await app.getText('Tasks 1').waitFor();
    await captureScreen(page, 'profile');
    await app.openTab('Notes 1');
    await captureScreen(page, 'profile-notes');
    await app.openTab('Tasks 1');
    await captureScreen(page, 'profile-tasks');

    await app.getButton('Edit').click();
    await app.getText('Suggestions').waitFor();
    await captureScreen(page, 'customer-editor');

    await app.getButton('Remove the tag indoor').click();
    await app.getButton('Back').click();
    await captureScreen(page, 'discard-confirmation');
  });

  test('tasks', async ({ app, page }) => {
    await app.openTab('Tasks');
    await app.getRow('Send the planter quote').waitFor();
    await captureScreen(page, 'tasks');

    await app.getRow('Send the planter quote').click();
    await captureScreen(page, 'task-editor');
    await app.getButton('Hotel Alameda').click();
    await page.getByRole('radio', { name: 'Tom Becker' }).waitFor();
    await captureScreen(page, 'customer-picker');
    await app.getField('Search name, phone or e-mail').fill('baobab');
    await app.getText('No customers found').waitFor();
    await captureScreen(page, 'customer-picker-empty');
    await app.getButton('Close').click({ position: { x: 10, y: 10 } });

    await app.getButton('Ana Morales').click();
    await captureScreen(page, 'member-picker');
    await app.selectOption('Ana Morales');
    await app.getButton('Delete task').click();
    await captureScreen(page, 'deletion-confirmation');
  });

  test('leads', async ({ app, page }) => {
    await app.openTab('Leads');
    await app.getText('$61,500').waitFor();
    await captureScreen(page, 'leads');

    await app.getRow('Café Nube').click();
    await captureScreen(page, 'lead-won');
    await app.getButton('Back').click();
    await app.getButton('Search leads').click();
    await app.getField('Search name, phone or e-mail').fill('baobab');
    await app.getText('No leads match').waitFor();
    await captureScreen(page, 'leads-no-matches');
    await app.getButton('Close search').click();

    await app.getRow('Hotel Alameda').click();
    await captureScreen(page, 'lead-open');

    await app.getButton('Edit').click();
    await app.getField('Phone').fill('5550-0142');
    await app.getButton('Save').click();
    await app.getText(/Add the area code/).waitFor();
    await captureScreen(page, 'lead-editor');
  });

  test('offline', async ({ app, page, context }) => {
    await app.openTab('Leads');
    await app.getRow('Lucía Fernández').click();
    await app.getButton('Customer Lucía Fernández').click();
    await app.getText('Tasks 1').waitFor();
    await context.setOffline(true);
    await app.getText('Offline').first().waitFor();
    await captureScreen(page, 'profile-offline');

    await app.getButton('Back').click();
    await captureScreen(page, 'lead-offline');
    await app.getButton('Back').click();
    await captureScreen(page, 'leads-offline');
    await app.openTab('Tasks');
    await captureScreen(page, 'tasks-offline');

    await app.getButton('New task').click();
    await app.getField('Title').fill('Call the nursery');
    await app.getButton('Save').click();
    await app.getText(/cannot reach the server/).waitFor();
    await captureScreen(page, 'task-editor-offline');
  });
});

test('what an agent may only read', async ({ app, page }) => {
  await app.signIn('dan@example.com');
  await app.openTab('Leads');
  await app.getText('$61,500').waitFor();
  await captureScreen(page, 'leads-agent');

  await app.getRow('Hotel Alameda').click();
  await captureScreen(page, 'lead-agent');
  await app.getButton('Back').click();
  await app.getRow('Ben Kowalski').click();
  await captureScreen(page, 'lead-lost-agent');
  await app.getButton('Back').click();

  await app.openTab('Settings');
  await captureScreen(page, 'settings-agent');
});

test('a lead that a colleague deletes', async ({ app, page, organization, supervisorApi }) => {
  const lead = await supervisorApi.post('/leads', { name: 'Café Nube' });
  await app.signIn(organization.emails.agent);
  await app.openTab('Leads');
  await app.getRow('Café Nube').click();
  await supervisorApi.sendRequest('DELETE', `/leads/${lead.id}`);
  await app.getText('Not found').waitFor();
  await captureScreen(page, 'lead-not-found');
});

test('a profile with no details', async ({ app, page, organization, visitor }) => {
  await visitor.sendMessage('Hello');
  await app.signIn(organization.emails.supervisor);
  await app.openThread(visitor.name);
  await app.getRow(visitor.name).click();
  await app.openTab('Notes');
  await app.getText('No notes yet').waitFor();
  await captureScreen(page, 'profile-empty');
});

test('empty lists', async ({ app, page, organization }) => {
  await app.signIn(organization.emails.supervisor);
  await app.openTab('Tasks');
  await app.getText('No open tasks').waitFor();
  await captureScreen(page, 'tasks-empty');
  await app.openTab('Leads');
  await app.getText('No leads yet').waitFor();
  await captureScreen(page, 'leads-empty');
  await app.getButton('New lead').click();
  await captureScreen(page, 'lead-editor-empty');
});

test('a toast above the floating button', async ({ app, page, organization }) => {
  await app.signIn(organization.emails.agent);
  await app.openTab('Tasks');
  await app.getButton('New task').click();
  await app.getField('Title').fill('Call the nursery');
  await app.getButton('Save').click();
  await app.getText('Task saved').waitFor();
  await captureScreen(page, 'tasks-toast');
});
