import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { searchInbox } from '../support/search';

// From the sample data: the third and the last of 84 messages that are 200 days old.
const OLD_MESSAGE = 'Pode mandar o orçamento do balcão com samambaias?';
const LATEST_MESSAGE = 'Vaso 40 aprovado';

test.describe('in the sample organization', () => {
  test.beforeEach(({ app }) => app.signIn('dan@example.com'));

  test('a phone is found whatever its punctuation', async ({ app }) => {
    await searchInbox(app, '(11) 95550-0173');
    await app.openThread('João Araújo');

    await expect(app.getText(LATEST_MESSAGE)).toBeInViewport();
  });

  test('an old message is found without accents, and opens in its thread', async ({ app }) => {
    await searchInbox(app, 'ORCAMENTO');
    await app.getText('orçamento').click();

    await expect(app.getText(OLD_MESSAGE)).toBeInViewport();
  });

  test('a match in the middle of a thread has a way back to the latest', async ({ app }) => {
    await searchInbox(app, 'vaso 20 aprovado');
    await app.openThread('João Araújo');
    await expect(app.getText('Vaso 20 aprovado')).toBeInViewport();

    await app.getButton('Jump to latest').click();

    await expect(app.getText(LATEST_MESSAGE)).toBeInViewport();
    await expect(app.getButton('Jump to latest')).toBeHidden();
  });

  test('scrolling from a match loads both ends of the thread', async ({ app }) => {
    await searchInbox(app, 'vaso 20 aprovado');
    await app.openThread('João Araújo');
    await app.getText('Vaso 20 aprovado').waitFor();

    await app.scrollUntilVisible(app.getText(LATEST_MESSAGE), 2000);
    await app.scrollUntilVisible(app.getText(OLD_MESSAGE), -2000);
  });

  test('offline, a cached message is found and opens', async ({ app, context }) => {
    const message = 'How often should I water the fern I bought?';
    await app.openThread('Marta Oliveira');
    await app.getText(message).waitFor();
    await app.getButton('Back').click();
    await context.setOffline(true);

    await searchInbox(app, 'WATER THE FERN');
    await expect(app.getText('Searching only what is on this phone')).toBeVisible();
    await app.getText('water the fern').click();

    await expect(app.getText(message)).toBeInViewport();
  });
});

test('a reply written at an old match shows at the end of the thread', async ({
  app,
  organization,
  supervisorApi,
  visitor,
  startConversation,
}) => {
  const id = await startConversation('human');
  for (let index = 1; index <= 70; index++) {
    await supervisorApi.sendReply(id, 'Hi');
  }
  await app.signIn(organization.emails.agent);
  await searchInbox(app, 'can you deliver');
  await app.openThread(visitor.name);

  await app.sendMessage('Yes, we can');

  await expect(app.getText('Yes, we can')).toBeInViewport();
});

test('another organization’s messages are not found', async ({ app, organization }) => {
  await app.signIn(organization.emails.agent);

  await searchInbox(app, 'orcamento');

  await expect(app.getText('No results')).toBeVisible();
});
