import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';
import { SEARCH_LABEL, searchInbox } from '../support/search';

test.beforeEach(({ app }) => openSampleOrganization(app));

test('search', async ({ app, page, context }) => {
  await searchInbox(app, '');
  await captureScreen(page, 'search-hint');

  await app.getField(SEARCH_LABEL).fill('oliv');
  await app.getRow('Estudio Ocho').waitFor();
  await captureScreen(page, 'search-results');

  await app.getField(SEARCH_LABEL).fill('baobab');
  await app.getText('No results').waitFor();
  await captureScreen(page, 'search-empty');

  await app.getField(SEARCH_LABEL).fill('vaso 20 aprovado');
  await app.openThread('João Araújo');
  await app.getText('Vaso 21 aprovado').waitFor();
  await captureScreen(page, 'thread-search-match');
  await app.getButton('Back').click();

  await context.setOffline(true);
  await app.getField(SEARCH_LABEL).fill('95550-01');
  await app.getText('Customers').waitFor();
  await captureScreen(page, 'search-offline');
});

test('saved replies', async ({ app, page }) => {
  await app.openThread('Tom Becker');
  await app.getField('Message').fill('/');
  await app.getText('/checking').waitFor();
  await captureScreen(page, 'thread-saved-replies');
});
