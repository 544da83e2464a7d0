import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from '../support/AppPage';
import { ConsolePage } from '../support/ConsolePage';
import { createSecondaryConfiguration, withIsolatedStack } from '../support/isolatedStack';
import { readEmailValue, readSignInCode } from '../support/mailbox';
import { createFirstRunOrganization } from '../support/organizations';
import { requestJson } from '../support/requestJson';
import { getStackConfiguration, getUrl } from '../support/stack';
import { DESKTOP_VIEWPORT } from '../support/widgetFixtures';
import { WidgetPage } from '../support/WidgetPage';

const ADMIN_EMAIL = 'ines@example.com';
const AGENT_EMAIL = 'teo@example.com';
const PHONE_NUMBER_ID = '424242';

const test = baseTest.extend<{ emptyStack: void }>({
  // A second server on the production settings.
  emptyStack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      await withIsolatedStack(await createSecondaryConfiguration(), use);
    },
    { auto: true, timeout: 360_000 },
  ],
});

test.slow();

test('a team goes from an empty database to answering on both channels', async ({ context }) => {
  const webConsole = new ConsolePage(await context.newPage());
  await webConsole.page.setViewportSize(DESKTOP_VIEWPORT);

  await signInAsFirstAdmin(webConsole);
  await expect(webConsole.page.getByText('0 of 3 done')).toBeVisible();
  await inviteAgent(webConsole);
  await connectWhatsApp(webConsole);
  const widgetKey = await addWebChat(webConsole);
  await addKnowledge(webConsole);
  await webConsole.openSection('Home');
  await expect(webConsole.page.getByText('3 of 3 done')).toBeVisible();

  const widget = new WidgetPage(await context.newPage(), widgetKey);
  await widget.openChat();
  await widget.sendMessage('Do you bake rye?');
  await requestJson('POST', getUrl('standIn', '/whatsapp/messages'), {
    phone_number_id: PHONE_NUMBER_ID,
    customer: '5215555500142',
    name: 'Nara Lima',
    text: 'Is my cake ready?',
  });

  const app = new AppPage(await context.newPage());
  await signInAsInvitedAgent(app);
  await answerCustomer(app, 'Nara Lima', 'Yes, come by any time.');
  await answerCustomer(app, 'Do you bake rye?', 'Every morning.');

  const sentUrl = getUrl('standIn', `/whatsapp/sent?phone_number_id=${PHONE_NUMBER_ID}`);
  await expect
    .poll(async () => JSON.stringify(await requestJson('GET', sentUrl)))
    .toContain('Yes, come by any time.');
  await expect(widget.bubbles.last()).toContainText('Every morning.');
});

async function signInAsFirstAdmin(webConsole: ConsolePage) {
  const output = await createFirstRunOrganization(ADMIN_EMAIL);
  await webConsole.page.goto(output.match(/http\S+/)![0]);
  await webConsole.submitForm('E-mail me a code', { 'Work e-mail': ADMIN_EMAIL });
  await webConsole.submitForm('Sign in', { '6-digit code': await readSignInCode(ADMIN_EMAIL) });
}

async function inviteAgent(webConsole: ConsolePage) {
  await webConsole.followLink('Invite your team');
  await webConsole.submitForm('Send invitation', { Name: 'Teo Ramos', 'Work e-mail': AGENT_EMAIL });
}

async function connectWhatsApp(webConsole: ConsolePage) {
  await webConsole.openSection('Channels');
  await webConsole.followLink('Connect WhatsApp');
  await webConsole.submitForm('Check and connect', {
    'Phone number ID': PHONE_NUMBER_ID,
    'WhatsApp Business Account ID': `9${PHONE_NUMBER_ID}`,
    'Access token': `dev-token-${PHONE_NUMBER_ID}`,
    'App secret': `dev-secret-${PHONE_NUMBER_ID}`,
  });

  // Meta sends this request when the admin enters the two values there.
  const handshake = new URLSearchParams({
    'hub.mode': 'subscribe',
    'hub.challenge': '1',
    'hub.verify_token': await webConsole.getCopyableValue('Verify token'),
  });
  await requestJson('GET', `${await webConsole.getCopyableValue('Callback URL')}?${handshake}`);
  await webConsole.page.reload();
  await expect(webConsole.page.getByText('Connected', { exact: true })).toBeVisible();
}

/** Returns the widget key in the snippet. */
async function addWebChat(webConsole: ConsolePage) {
  await webConsole.openSection('Channels');
  await webConsole.followLink('Add a web chat');
  await webConsole.submitForm('Continue');
  await webConsole.submitForm('Save changes', {
    'Allowed sites': `http://127.0.0.1:${getStackConfiguration().ports.standIn}`,
  });
  return (await webConsole.getCopyableValue('Snippet')).match(/data-widget-key="(\w+)"/)![1]!;
}

async function addKnowledge(webConsole: ConsolePage) {
  await webConsole.openSection('Knowledge');
  await webConsole.followLink('New entry');
  await webConsole.submitForm('Save entry', {
    Title: 'Opening hours',
    Answer: 'From 7:00 to 19:00.',
  });
}

async function signInAsInvitedAgent(app: AppPage) {
  const serverUrl = await readEmailValue(AGENT_EMAIL, /Server address: (\S+)/);
  await app.openApp();
  await app.getButton('Change server address').click();
  await app.getField('Server address').fill(serverUrl);
  await app.getButton('Connect').click();
  await app.getField('Work e-mail').fill(AGENT_EMAIL);
  await app.getButton('E-mail me a code').click();
  await app.getField('6-digit code').fill(await readSignInCode(AGENT_EMAIL));
  await app.getButton('Sign in').click();
}

async function answerCustomer(app: AppPage, rowText: string, reply: string) {
  await app.openThread(rowText);
  await app.getButton('Take control').click();
  await app.sendMessage(reply);
  await app.getButton('Back').click();
}
