import { captureScreen } from '../support/capture';
import { test } from './fixtures';

test("a colleague's conversation", async ({
  app,
  page,
  context,
  organization,
  supervisorApi,
  visitor,
  startConversation,
}) => {
  const id = await startConversation('training');
  const members = await supervisorApi.listRows('/members');
  const supervisor = members.find(member => member.role === 'supervisor');
  await supervisorApi.post(`/conversations/${id}/assign`, { assignee_id: supervisor.id });
  await app.signIn(organization.emails.agent);
  await app.openThread(visitor.name);
  await app.getText(/can review this draft/).waitFor();
  await captureScreen(page, 'thread-colleague');

  await app.getButton('Take control').click();
  await captureScreen(page, 'thread-take-over');
  await app.getButton('Cancel').click();

  await context.setOffline(true);
  await app.getText('Offline').waitFor();
  await captureScreen(page, 'thread-offline');
});

test('the composer, and closing', async ({ app, page, visitor, openVisitorThread }) => {
  await openVisitorThread('human');
  await app.getField('Message').fill('Our delivery terms are long. '.repeat(150));
  await captureScreen(page, 'thread-too-long');

  await app.openTab('Note');
  await app.getField('Internal note').fill('She asked about Saturday last month too.');
  await captureScreen(page, 'thread-note');

  await app.selectMenuItem('Close conversation');
  await app.getText('All done').waitFor();
  await captureScreen(page, 'inbox-all-closed');

  await app.getButton('Show closed').click();
  await app.getRow(visitor.name).waitFor();
  await captureScreen(page, 'inbox-closed');

  await app.openThread(visitor.name);
  await captureScreen(page, 'thread-closed');
  await app.getButton('Back').click();

  await app.selectOption('Mine');
  await app.getText('Nothing here').waitFor();
  await captureScreen(page, 'inbox-no-matches');
});

test('unsent messages', async ({ app, page, context, openVisitorThread }) => {
  await openVisitorThread('human');
  await page.route(
    url => url.pathname.endsWith('/messages'),
    route =>
      route.request().method() === 'POST'
        ? route.fulfill({ status: 409, json: { code: 'conversation_closed' } })
        : route.continue()
  );
  await app.sendMessage('Yes, until 14:00.');
  await app.getButton('Discard').click();
  await app.getText('Discard this message?').waitFor();
  await captureScreen(page, 'discard-message-confirmation');
  await app.getButton('Cancel').click();

  await context.setOffline(true);
  await app.sendMessage('Which address is it for?');
  await app.getButton('Back').click();
  await app.getText('Reply queued').waitFor();
  await captureScreen(page, 'inbox-reply-queued');

  await app.openTab('Settings');
  await app.getButton('Sign out').click();
  await app.getButton('Discard and sign out').waitFor();
  await captureScreen(page, 'sign-out-confirmation');
});
