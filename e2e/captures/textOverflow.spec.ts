import type { Page } from '@playwright/test';

import { visitMainScreens } from '../support/appScreens';
import { captureScreen } from '../support/capture';
import { DELIVERY_ENTRY, test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';
import { createVisitor } from '../support/visitor';

const LONG_NAME = 'Asociación de Comerciantes del Mercado de San Ángel y Anexos';

/** Doubles the sizes in style sheets. As on a phone, icons, avatars and tab labels keep theirs. */
async function emulateLargeText(page: Page) {
  await page.evaluate(`
    for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px')) {
          style[property] = parseFloat(style[property]) * 2 + 'px';
        }
      }
    }
  `);
  await page.addStyleTag({ content: 'a[role=tab] div { font-size: 11px; }' });
}

test.slow();

test('text at 200%', async ({ app, page }) => {
  await openSampleOrganization(app);
  await emulateLargeText(page);
  await visitMainScreens(app, 'Hotel Alameda', name => captureScreen(page, `${name}-large-text`));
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
