import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test.describe('with sample data', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn('ana@example.com');
    await app.getRow('Casa Verde Plants').click();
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

test('empty lists, then long text', async ({ app, page, organization, supervisorApi }) => {
  const name = 'Asociación de Comerciantes del Mercado de San Ángel y Anexos';
  await app.signIn(organization.emails.supervisor);
  await app.openTab('Tasks');
  await app.getText('No open tasks').waitFor();
  await captureScreen(page, 'tasks-empty');
  await app.openTab('Leads');
  await app.getText('No leads yet').waitFor();
  await captureScreen(page, 'leads-empty');

  const contact = { name, email: 'administracion.y.compras@mercado-san-angel.example.com' };
  const { id } = await supervisorApi.post('/customers', {
    ...contact,
    tags: [name.slice(0, 40).toUpperCase()],
  });
  await supervisorApi.post('/leads', { ...contact, customer_id: id, value_cents: 123_456_789_050 });
  await app.getRow(name).waitFor();
  await captureScreen(page, 'leads-long');
  await app.getRow(name).click();
  await captureScreen(page, 'lead-long');
  await app.getButton(`Customer ${name}`).click();
  await app.getButton('Add note').waitFor();
  await captureScreen(page, 'profile-long');
  await app.getButton('Edit').click();
  await captureScreen(page, 'customer-editor-long');
});
