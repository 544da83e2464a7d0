import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';

test('review queue, readiness and proposals', async ({ app, page, context }) => {
  await openSampleOrganization(app);
  await app.openTab('Review');
  await app.getButton('Reject').click({ trial: true });
  await captureScreen(page, 'review');

  await app.getButton(/Last \d+ drafts/).click();
  await app.getText('By entry').waitFor();
  await captureScreen(page, 'readiness-full', [{ width: 390, height: 1700 }]);
  await captureScreen(page, 'readiness');
  await app.getButton('Back').click();

  await app.getButton(/Proposals/).click();
  await app.getButton('Accept').first().click({ trial: true });
  await captureScreen(page, 'proposals');
  await app.getButton('Rewrite').first().click();
  await captureScreen(page, 'proposal-editor');
  await app.getButton('Back').click();
  await app.getButton('Back').click();

  await context.setOffline(true);
  await app.getText('Reviewing needs a connection').waitFor();
  await captureScreen(page, 'review-offline');
});

test('learning from an edit', async ({ app, page, organization, startConversation }) => {
  await startConversation('training');
  await app.signIn(organization.emails.agent);
  await app.openTab('Review');
  await app.getButton('Reject with a reason').click();
  await captureScreen(page, 'review-reject');
  await app.getButton('Close').click({ position: { x: 10, y: 10 } });

  await app.getButton('Edit then send').click();
  await app.getField('Edited reply').fill('Hi Sofía! Yes, we deliver on Saturdays until noon.');
  await captureScreen(page, 'review-editor');

  await app.getButton('Send').click();
  await app.getText('All caught up').waitFor();
  await captureScreen(page, 'review-learning');

  await app.getButton('Pick an entry').click();
  await app.getText('Delivery zones').waitFor();
  await captureScreen(page, 'entry-picker');
  await app.getButton('Back').click();

  await app.openTab('Inbox');
  await app.openThread('Sofía Herrera');
  await captureScreen(page, 'thread-learning');

  await app.getButton('Remember this answer').click();
  await captureScreen(page, 'remember-answer');
});
