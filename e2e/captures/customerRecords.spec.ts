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
  });

  test('leads', async ({ app, page }) => {
    await app.openTab('Leads');
    await app.getText('$61,500').waitFor();
    await captureScreen(page, 'leads');

    await app.getRow('Café Nube').click();
    await captureScreen(page, 'lead-won');
    await app.getButton('Back').click();
    await app.getRow('Hotel Alameda').click();
    await captureScreen(page, 'lead-open');

    await app.getButton('Edit').click();
    await app.getField('Phone').fill('5550-0142');
    await app.getButton('Save').click();
    await app.getText(/Add the area code/).waitFor();
    await captureScreen(page, 'lead-editor');
  });
});

test('empty lists', async ({ app, page, organization }) => {
  await app.signIn(organization.emails.supervisor);
  await app.openTab('Tasks');
  await app.getText('No open tasks').waitFor();
  await captureScreen(page, 'tasks-empty');
  await app.openTab('Leads');
  await app.getText('No leads yet').waitFor();
  await captureScreen(page, 'leads-empty');
});
