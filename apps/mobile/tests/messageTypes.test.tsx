import { screen } from '@testing-library/react-native';

import { buildAttachment, buildConversation } from './support/builders';
import { createSignedInEnvironment } from './support/environment';
import { pressButton, pressElement, renderApp } from './support/renderApp';
import { buildWindowFields, renderWhatsAppThread } from './support/whatsApp';

const OUTBOUND = { direction: 'outbound', author_kind: 'member', body: 'Hello' };
const DOCUMENT = {
  kind: 'document',
  content: { filename: 'Invoice.pdf' },
  attachment: buildAttachment({ mime: 'application/pdf' }),
};

describe('in the thread', () => {
  let device, server, saveMessage;

  beforeEach(async () => {
    ({ device, server, saveMessage } = await renderWhatsAppThread());
  });

  it.each([
    ['Forwarded', { content: { is_forwarded: true } }],
    ['Edited', { edited_at: '2027-01-10T10:00:00Z' }],
    ['This message was deleted', { kind: 'deleted' }],
    ['Message that Baton cannot show', { kind: 'kind_of_a_newer_server' }],
    ['Chose from a list', { kind: 'choice', content: { choice: { type: 'list' } } }],
    ['From your ad', { content: { referral: { type: 'ad', headline: '', body: '', url: null } } }],
    ['Track order', { kind: 'template', content: { template: { buttons: ['Track order'] } } }],
    ['WhatsApp Business app', { ...OUTBOUND, content: { is_from_business_app: true } }],
    ['Arriving from WhatsApp…', { kind: 'voice', media_state: 'pending' }],
    ['It did not arrive. Ask for it again.', { kind: 'video', media_state: 'failed' }],
    [
      'The customer turned off marketing messages.',
      { ...OUTBOUND, status: 'failed', failure_reason: 'marketing_opted_out' },
    ],
    [
      'WhatsApp refused this message: “Bad value”',
      {
        ...OUTBOUND,
        status: 'failed',
        failure_reason: 'message_refused',
        failure_detail: 'Bad value (code 100)',
      },
    ],
  ])('shows "%s"', async (text, fields) => {
    await saveMessage(fields);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('formats text', async () => {
    await saveMessage({ body: 'The *large* one' });

    expect(screen.getByText('large')).toHaveStyle({ fontWeight: '700' });
  });

  it('formats the caption in the photo viewer', async () => {
    await saveMessage({ kind: 'image', attachment: buildAttachment(), body: 'The *large* one' });

    await pressButton('View photo');

    expect(screen.getByText('large')).toHaveStyle({ fontWeight: '700' });
  });

  it('opens a link without the markers around it', async () => {
    await saveMessage({ body: 'See *https://example.com/a_b*' });

    await pressElement(screen.getByRole('link'));

    expect(device.launcher.lastTarget.getState()).toBe('https://example.com/a_b');
  });

  it("dials only the digits of a contact's phone", async () => {
    const contact = { name: 'Irene', company: '', phones: ['*21*555 0100#'], emails: [] };
    await saveMessage({ kind: 'contacts', content: { contacts: [contact] } });

    await pressElement(screen.getByRole('link'));

    expect(device.launcher.lastTarget.getState()).toBe('tel:215550100');
  });

  it('copies a location that no app opens', async () => {
    const location = { latitude: 19.35, longitude: -99.16, name: '', address: '' };
    await saveMessage({ kind: 'location', content: { location } });
    device.launcher.hasApp.setState(false);

    await pressButton(/Open in maps/);

    expect(device.clipboard.getText()).toBe('19.35, -99.16');
  });

  it('shows a reaction until it is removed', async () => {
    const reactions = [{ direction: 'inbound', emoji: '👍' }];
    const message = await saveMessage({ ...OUTBOUND, reactions });
    expect(screen.getByLabelText('The customer reacted with 👍')).toBeOnTheScreen();

    await saveMessage({ ...message, reactions: [] });

    expect(screen.queryByText('👍')).toBeNull();
  });

  it('removes deleted text from a reply that quotes it', async () => {
    const original = await saveMessage({ body: 'Wrong chat' });
    await saveMessage({ body: 'Sorry', quoted_message: { ...original, preview: original.body } });
    expect(screen.getAllByText('Wrong chat')).toHaveLength(2);

    await saveMessage({ ...original, kind: 'deleted', body: '' });

    expect(screen.queryByText('Wrong chat')).toBeNull();
  });

  it('does not download a document before a tap', async () => {
    await saveMessage(DOCUMENT);

    expect(server.fetchFile).not.toHaveBeenCalled();
  });

  it('opens a document on a tap', async () => {
    await saveMessage(DOCUMENT);

    await pressButton(/Invoice.pdf/);

    expect(device.launcher.lastTarget.getState()).toBe('Invoice.pdf');
  });

  it('says that a document could not be downloaded', async () => {
    await saveMessage(DOCUMENT);
    server.fetchFile.mockResolvedValue(new Response('', { status: 503 }));

    await pressButton(/Invoice.pdf/);

    expect(screen.getByText('Could not load this file. Try again.')).toBeOnTheScreen();
  });
});

it('leaves markers as typed in a web chat', async () => {
  const { saveMessage } = await renderWhatsAppThread({ channel_kind: 'web' });

  await saveMessage({ body: 'The *large* one' });

  expect(screen.getByText('The *large* one')).toBeOnTheScreen();
});

it.each([
  ['Voice message (0:24)', { last_message_kind: 'voice', last_message_duration_ms: 24_000 }],
  ['The large one', { last_message_preview: 'The *large* one' }],
  ['Business app: Photo', { last_message_kind: 'image', last_message_author_kind: 'member' }],
  ['Reply not delivered', { last_message_failed: true }],
  ['2 h left', buildWindowFields({ hours: 2.9 })],
  ['Window closed', buildWindowFields({ hours: -1 })],
])('shows "%s" in the inbox', async (text, fields) => {
  const environment = await createSignedInEnvironment();
  const row = buildConversation({ channel_kind: 'whatsapp', last_message_preview: '', ...fields });
  environment.server.saveRow('conversations', row);

  await renderApp(environment);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
