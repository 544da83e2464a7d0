import { screen } from '@testing-library/react-native';

import { buildConversation } from './support/builders';
import { buildLead, buildNote } from './support/customerRecords';
import { createSignedInEnvironment } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  renderCustomerThread,
  selectTab,
} from './support/renderApp';

let server, launcher, customer;

async function openProfile(fields = {}, role = 'agent') {
  const environment = await createSignedInEnvironment(role);
  server = environment.server;
  launcher = environment.device.launcher;
  server.setRoute('GET /customers/tags', () => ({ tags: ['wholesale', 'indoor'] }));
  ({ customer } = await renderCustomerThread(environment, fields));
  await pressButton(/Lucía Fernández/);
}

function listSentChanges() {
  return server.listRequests(`PATCH /customers/${customer.id}`).map(request => request.body);
}

it('dials the phone on a tap', async () => {
  await openProfile();

  await pressButton(/\+52 55 5550 0142/);

  expect(launcher.lastTarget.getState()).toBe('tel:+525555500142');
});

it('escapes mail headers in an e-mail address', async () => {
  await openProfile({ email: 'a?bcc=b@example.com' });

  await pressButton(/b@example.com/);

  expect(launcher.lastTarget.getState()).toBe('mailto:a%3Fbcc%3Db@example.com');
});

it('requests a template link for the customer', async () => {
  await openProfile();

  await pressButton('Message on WhatsApp');

  expect(server.listRequests('POST /template-links')[0].body).toEqual({ customer_id: customer.id });
});

it("marks a web visitor's phone as unverified", async () => {
  await openProfile({ wa_id: null, web_visitor_id: 'visitor' });

  expect(screen.getByText('Typed by the visitor, not verified')).toBeOnTheScreen();
});

it('lists closed conversations in History', async () => {
  await openProfile();

  await applyChange(() =>
    server.saveRow(
      'conversations',
      buildConversation({ customer_id: customer.id, status: 'closed' })
    )
  );

  expect(screen.getByText('Web chat · Closed')).toBeOnTheScreen();
});

it("shows a colleague's new note without a refresh", async () => {
  await openProfile();
  await selectTab('Notes');

  await applyChange(() => server.saveRow('notes', buildNote({ customer_id: customer.id })));

  expect(screen.getByText('floor price 740')).toBeOnTheScreen();
});

it('shows the linked lead instead of Create lead', async () => {
  await openProfile({}, 'supervisor');
  expect(screen.getByText('Create lead')).toBeOnTheScreen();

  await applyChange(() =>
    server.saveRow('leads', buildLead({ customer_id: customer.id, value_cents: 420_000 }))
  );

  expect(screen.getByText('Lead · $4,200')).toBeOnTheScreen();
  expect(screen.queryByText('Create lead')).toBeNull();
});

it('shows Not found once the customer is erased', async () => {
  await openProfile();

  await applyChange(() => server.deleteRow('customers', customer));

  expect(screen.getByText('Not found')).toBeOnTheScreen();
});

describe('editing', () => {
  beforeEach(async () => {
    await openProfile({ tags: ['indoor'] });
    await pressButton('Edit');
  });

  it('sends only the changed field', async () => {
    await fillField('Name', 'Lucía F.');
    await pressButton('Save');

    expect(listSentChanges()).toEqual([{ name: 'Lucía F.', added_tags: [], removed_tags: [] }]);
  });

  it('saves a suggested tag and one that is still in the field', async () => {
    await pressButton('Add the tag wholesale');
    await fillField('Add a tag', 'VIP');
    await pressButton('Save');

    expect(listSentChanges()).toEqual([{ added_tags: ['wholesale', 'VIP'], removed_tags: [] }]);
  });

  it('does not remove a tag that a colleague adds concurrently', async () => {
    await applyChange(() => server.saveRow('customers', { ...customer, tags: ['indoor', 'VIP'] }));

    await pressButton('Remove the tag indoor');
    await pressButton('Save');

    expect(listSentChanges()).toEqual([{ added_tags: [], removed_tags: ['indoor'] }]);
  });

  it("explains when a colleague's tags exceed the limit", async () => {
    await pressButton('Add the tag wholesale');
    server.failure = new HttpFailure(400, { field_codes: { tags: ['too_many_tags'] } });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/A colleague also added tags/);
  });

  it('refuses a malformed e-mail beside its field', async () => {
    await fillField('E-mail', 'lucia');
    await pressButton('Save');

    expect(screen.getByText('Enter an e-mail like name@example.com.')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await pressButton('Remove the tag indoor');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  describe('when the save fails', () => {
    beforeEach(async () => {
      await fillField('Name', 'Lucía F.');
      server.failure = new HttpFailure(null);
      await pressButton('Save');
    });

    it('states the reason', () => {
      expect(screen.getByText(/cannot reach the server/)).toBeOnTheScreen();
    });

    it('keeps the edit', () => {
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lucía F.');
    });
  });
});
