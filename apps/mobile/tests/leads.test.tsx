import { screen } from '@testing-library/react-native';

import { buildLead, buildTask, saveEditableRow } from './support/customerRecords';
import { createSignedInEnvironment } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderCustomerThread,
  selectOption,
} from './support/renderApp';

let server, lead;

async function openLeadsTab(role = 'supervisor', fields = {}) {
  const environment = await createSignedInEnvironment(role);
  server = environment.server;
  server.setRoute('GET /leads/summary', () => ({
    open_value_cents: server.listRows('leads').reduce((sum, row) => sum + row.value_cents, 0),
  }));
  lead = saveEditableRow(server, 'leads', buildLead(fields));
  await renderApp(environment);
  await pressElement(screen.getByText('Leads'));
}

async function openLead(role = 'supervisor', fields = {}) {
  await openLeadsTab(role, fields);
  await pressButton(/Café Nube/);
}

function receiveOtherLead(fields = {}) {
  return applyChange(
    () => server.saveRow('leads', buildLead({ name: 'Hotel Alameda', ...fields })),
    1000
  );
}

function listLeadNames() {
  return screen.queryAllByText(/Café Nube|Hotel Alameda/).map(element => element.props.children);
}

it('filters by stage', async () => {
  await openLeadsTab();
  await receiveOtherLead({ stage: 'qualified' });

  await selectOption('Qualified');

  expect(listLeadNames()).toEqual(['Hotel Alameda']);
});

it('searches the loaded leads offline, ignoring case and accents', async () => {
  await openLeadsTab();
  await receiveOtherLead();
  server.failure = new HttpFailure(null);

  await pressButton('Search leads');
  await fillField('Search name, phone or e-mail', 'CAFE');
  await applyChange(() => undefined, 400);

  expect(listLeadNames()).toEqual(['Café Nube']);
});

it('updates the pipeline total when a colleague adds a lead', async () => {
  await openLeadsTab('agent', { value_cents: 100_000 });

  await receiveOtherLead({ value_cents: 50_000 });

  expect(screen.getByText('$1,500')).toBeOnTheScreen();
});

it('starts a follow-up task that names the lead', async () => {
  await openLead('agent');

  await pressButton('Add task');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Follow up with Café Nube');
});

it('links a follow-up task to the lead', async () => {
  await openLead('agent');
  server.setRoute('POST /tasks', () => server.saveRow('tasks', buildTask()));

  await pressButton('Add task');
  await pressButton('Save');

  expect(server.listRequests('POST /tasks')[0].body.lead_id).toBe(lead.id);
});

it('tells an agent who can change an open lead', async () => {
  await openLead('agent');

  expect(screen.getByText('Only a supervisor can change a lead.')).toBeOnTheScreen();
});

it('offers an agent no New lead button', async () => {
  await openLeadsTab('agent');

  expect(screen.queryByRole('button', { name: 'New lead' })).toBeNull();
});

it('offers an agent no action that changes a lead', async () => {
  await openLead('agent');

  expect(screen.getAllByRole('button')).toEqual(
    ['Back', 'Add task'].map(name => screen.getByRole('button', { name }))
  );
});

it.each(['won', 'lost'])('offers Edit on a %s lead only after Reopen', async stage => {
  await openLead('supervisor', { stage });
  server.setRoute(`POST /leads/${lead.id}/reopen`, () =>
    server.saveRow('leads', { ...lead, stage: 'new' })
  );
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

  await pressButton('Reopen');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('changes the stage from the progress bar', async () => {
  await openLead();

  await selectOption('Contacted');

  expect(screen.getByRole('radio', { name: 'Contacted' })).toBeChecked();
});

it('explains an ambiguous phone and amount beside their fields', async () => {
  await openLead();
  await pressButton('Edit');
  server.failure = new HttpFailure(400, {
    field_codes: { phone: ['phone_ambiguous'], value: ['amount_ambiguous'] },
  });

  await pressButton('Save');

  expect(screen.getByText(/Add the area code/)).toBeOnTheScreen();
  expect(screen.getByText(/Thousands or decimals/)).toBeOnTheScreen();
});

it('explains that a colleague closed the lead during an edit', async () => {
  await openLead();
  await pressButton('Edit');
  server.failure = new HttpFailure(409, { code: 'lead_closed' });

  await pressButton('Save');

  expect(screen.getByText('This lead is won or lost. Reopen it first.')).toBeOnTheScreen();
});

it('shows the empty state after the only lead is deleted', async () => {
  await openLead();
  server.setRoute(`DELETE /leads/${lead.id}`, () => server.deleteRow('leads', lead));

  await pressButton('Edit');
  await pressButton('Delete lead');
  await pressButton('Delete');

  expect(screen.getByText(/Add your first lead/)).toBeOnTheScreen();
});

it("fills in a lead that is created from a thread with the customer's details", async () => {
  const environment = await createSignedInEnvironment('supervisor');
  const { customer } = await renderCustomerThread(environment);

  await pressButton('More actions');
  await pressButton('Create lead');
  await pressButton('Save');

  expect(environment.server.listRequests('POST /leads')[0].body).toMatchObject({
    name: customer.name,
    phone: '+52 55 5550 0142',
    email: customer.email,
    source: 'whatsapp',
    customer_id: customer.id,
    client_id: expect.any(String),
  });
});

it('requests a template link for a lead with a phone', async () => {
  await openLead('agent', { phone: '+525555500142' });

  await pressButton('Message on WhatsApp');

  expect(server.listRequests('POST /template-links')[0].body).toEqual({ lead_id: lead.id });
});

it('offers no WhatsApp message for a lead without a phone', async () => {
  await openLead('agent', { phone: null });

  expect(screen.queryByRole('button', { name: 'Message on WhatsApp' })).toBeNull();
});
