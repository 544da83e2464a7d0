import { captureScreen } from '../support/capture';
import { openSampleOrganization } from '../support/sampleData';
import { test } from './fixtures';

test('inbox and threads', async ({ app, page }) => {
  await openSampleOrganization(app);
  await app.getRow('Lucía Fernández').waitFor();
  await captureScreen(page, 'inbox');

  await app.getButton('Filter conversations').click();
  await captureScreen(page, 'inbox-filters');
  await app.getButton('Done').click();

  await app.openThread('Lucía Fernández');
  await app.getButton('Approve').waitFor();
  await captureScreen(page, 'thread-draft');

  await app.getButton('Edit then send').click();
  await captureScreen(page, 'thread-draft-editor');
  await app.getButton('Back').click();

  await app.openThread('Tom Becker');
  await app.getText('Today').waitFor();
  await captureScreen(page, 'thread-handoff');

  await app.getButton('More actions').click();
  await captureScreen(page, 'thread-menu');
  await app.getButton('Assign').click();
  await captureScreen(page, 'thread-assign');
  await app.getButton('Close').click({ position: { x: 10, y: 10 } });

  await app.selectMenuItem('Change mode');
  await captureScreen(page, 'thread-change-mode');
});

test('empty and offline inbox', async ({ app, page, context }) => {
  await app.signIn('new@example.com');
  await app.getText('No conversations yet.').waitFor();
  await captureScreen(page, 'inbox-empty');

  await context.setOffline(true);
  await app.getText('Offline').waitFor();
  await captureScreen(page, 'inbox-offline');
});

test('inbox with a refused message', async ({
  app,
  page,
  context,
  supervisorApi,
  openVisitorThread,
}) => {
  const id = await openVisitorThread('human');
  await context.setOffline(true);
  await app.sendMessage('Hola');
  await app.getButton('Back').click();
  await supervisorApi.post(`/conversations/${id}/close`);
  await context.setOffline(false);
  await app.getRow('1 message has not been sent').waitFor();
  await captureScreen(page, 'inbox-refused-message');

  await app.openThread('1 message has not been sent');
  await captureScreen(page, 'thread-refused-message');
});

test('swipe actions', async ({ app, page, organization, visitor }) => {
  await visitor.sendMessage('Hello');
  await app.signIn(organization.emails.agent);
  await app.getRow(visitor.name).hover();
  const { y, height } = await app.getRow(visitor.name).boundingBox();
  await page.mouse.move(160, y + height / 2);
  await page.mouse.down();

  await page.mouse.move(300, y + height / 2, { steps: 10 });
  await captureScreen(page, 'inbox-swipe-claim');

  await page.mouse.move(20, y + height / 2, { steps: 10 });
  await captureScreen(page, 'inbox-swipe-close');
});
