import type { Page } from '@playwright/test';

import { visitMainScreens } from '../support/appScreens';
import { captureScreen } from '../support/capture';
import { pressDeviceButton } from '../support/devicePanel';
import { DELIVERY_ENTRY, test } from '../support/fixtures';
import { enableLock } from '../support/lock';
import { openSampleOrganization } from '../support/sampleData';
import { searchInbox } from '../support/search';
import { createVisitor } from '../support/visitor';

const LONG_NAME = 'Asociación de Comerciantes del Mercado de San Ángel y Anexos';

/**
 * Doubles the sizes in style sheets. As on a phone, icons, avatars and tab labels keep theirs, and
 * screen titles stop at 150%.
 */
async function emulateLargeText(page: Page) {
  await page.evaluate(`
    const titleSizes = ['28px', '34px'];
    for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px')) {
          const scale = titleSizes.includes(style[property]) ? 1.5 : 2;
          style[property] = parseFloat(style[property]) * scale + 'px';
        }
      }
    }
  `);
  await page.addStyleTag({ content: 'a[role=tab] div { font-size: 11px; }' });
}

test.slow();

function captureLargeText(page: Page, name: string) {
  return captureScreen(page, `${name}-large-text`);
}

test.describe('text at 200% with sample data', () => {
  test.beforeEach(async ({ app, page }) => {
    await openSampleOrganization(app);
    await emulateLargeText(page);
  });

  test('main screens', async ({ app, page }) => {
    await visitMainScreens(app, 'Hotel Alameda', name => captureLargeText(page, name));
  });

  test('editors and sheets', async ({ app, page }) => {
    await app.openThread('Hotel Alameda');
    await app.selectMenuItem('Add note');
    await captureLargeText(page, 'note-editor');
    await app.getButton('Back').click();

    await app.selectMenuItem('Create lead');
    await app.getField('Phone').waitFor();
    await captureLargeText(page, 'lead-editor');
    await app.getButton('Hotel Alameda').click();
    await page.getByRole('radio', { name: 'Tom Becker' }).waitFor();
    await captureLargeText(page, 'customer-picker');
    await app.selectOption('Tom Becker');
    await app.getButton('Back').click();
    await captureLargeText(page, 'discard-confirmation');
    await app.getButton('Discard').click();

    await app.getRow('Hotel Alameda').click();
    await app.getButton('Edit').click();
    await captureLargeText(page, 'customer-editor');
  });

  test('readiness, proposals and search', async ({ app, page }) => {
    await app.openTab('Review');
    await app.getButton(/Last \d+ drafts/).click();
    await app.getText('By entry').waitFor();
    await captureLargeText(page, 'readiness');
    await app.getButton('Back').click();

    await app.getButton(/Proposals/).click();
    await app.getButton('Accept').first().waitFor();
    await captureLargeText(page, 'proposals');
    await app.getButton('Back').click();

    await app.openTab('Inbox');
    await searchInbox(app, 'Saturday');
    await app.getRow('Saturday').first().waitFor();
    await captureLargeText(page, 'search');
  });
});

test.describe('text at 200%', () => {
  test('sign-in and the organization picker', async ({ app, page }) => {
    await app.openApp();
    await app.getField('Work e-mail').waitFor();
    await emulateLargeText(page);
    await captureLargeText(page, 'sign-in');

    await app.signIn('ana@example.com');
    await emulateLargeText(page);
    await captureLargeText(page, 'organization-picker');
  });

  test('lock', async ({ app, page }) => {
    await app.signIn('new@example.com');
    await enableLock(app);
    await emulateLargeText(page);
    await pressDeviceButton(page, 'Background for 2 minutes');
    await app.getButton('No match').click();
    await captureLargeText(page, 'lock');
  });
});

test('a 60-character name', async ({ app, page, organization, supervisorApi }) => {
  const visitor = createVisitor(organization.widget_key, LONG_NAME);
  await supervisorApi.post('/knowledge-entries', { ...DELIVERY_ENTRY, title: LONG_NAME });
  await visitor.sendMessage(`https://example.com/${'monstera'.repeat(12)}`);
  await visitor.sendMessage(DELIVERY_ENTRY.questions[0]);
  const [{ customer_id }] = await supervisorApi.listRows('/conversations');
  const email = 'administracion.y.compras@mercado-san-angel.example.com';
  const tags = [LONG_NAME.slice(0, 40).toUpperCase()];
  await supervisorApi.sendRequest('PATCH', `/customers/${customer_id}`, { email, tags });
  await supervisorApi.post('/tasks', { customer_id, title: `${LONG_NAME} ${LONG_NAME}` });
  await supervisorApi.post('/leads', {
    customer_id,
    name: LONG_NAME,
    email,
    value_cents: 123_456_789_050,
  });

  await app.signIn(organization.emails.supervisor);
  await visitMainScreens(app, LONG_NAME, name => captureScreen(page, `${name}-long`));
  await app.getButton(`Customer ${LONG_NAME}`).click();
  await app.getButton('Edit').click();
  await captureScreen(page, 'customer-editor-long');
});
