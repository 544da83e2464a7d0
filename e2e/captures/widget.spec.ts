import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { ConsolePage } from '../support/ConsolePage';
import { DELIVERY_ENTRY } from '../support/fixtures';
import { doubleTextSize } from '../support/textSize';
import { DESKTOP_VIEWPORT, test } from '../support/widgetFixtures';

const MESSAGES_ROUTE = '**/webchat/messages*';
const DAY_MS = 86_400_000;

function refuseSends(page: Page, status: number) {
  return page.route(MESSAGES_ROUTE, route =>
    route.request().method() === 'POST' ? route.fulfill({ status }) : route.continue()
  );
}

function captureProductPhoto(page: Page) {
  return page.locator('section svg').first().screenshot({ type: 'jpeg' });
}

test('widget: conversation', async ({ page, widget, thread, supervisorApi }) => {
  await thread.sendPhoto(await captureProductPhoto(page), 'Yes! We can gift-wrap it too.');
  await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
  await supervisorApi.post(`/conversations/${thread.id}/mode`, { mode: 'automation' });
  await supervisorApi.post(`/conversations/${thread.id}/read`);
  await widget.sendMessage(DELIVERY_ENTRY.questions[0]!);
  await widget.chat.getByText('Automatic reply').waitFor();
  await captureScreen(page, 'widget-conversation', [DESKTOP_VIEWPORT]);

  await widget.launcher.click();
  await supervisorApi.post(`/conversations/${thread.id}/take-control`);
  await thread.sendReply('Order it here: https://example.com/plants/monstera-deliciosa-large');
  await widget.launcher.getByText('1').waitFor();
  await captureScreen(page, 'widget-unread');

  await widget.launcher.click();
  await widget.chat.getByAltText('Photo').waitFor();
  await captureScreen(page, 'widget-conversation');
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('widget: first visit', async ({ page, context, widget }) => {
    await widget.visitShop();
    await widget.launcher.waitFor();
    await context.setOffline(true);
    await widget.launcher.click();
    await captureScreen(page, 'widget-connecting');

    await context.setOffline(false);
    await widget.composer.waitFor();
    await captureScreen(page, 'widget-empty');

    await widget.getButton('Your details').click();
    await widget.chat.getByLabel('E-mail').fill('nara@');
    await widget.getButton('Save').click();
    await widget.chat.getByText('Enter an address').waitFor();
    await captureScreen(page, 'widget-details-error');

    await context.setOffline(true);
    await widget.chat.getByLabel('E-mail').fill('nara@example.com');
    await widget.getButton('Save').click();
    await widget.chat.getByText('could not be saved').waitFor();
    await captureScreen(page, 'widget-details-offline');

    await widget.getButton('Cancel').click();
    await widget.sendMessage('Are you open on Sunday?');
    await captureScreen(page, 'widget-offline');
  });

  test('widget: failures', async ({ page, widget, thread }) => {
    await page.route('**/webchat/attachments/*', route => route.abort());
    await thread.sendPhoto(await captureProductPhoto(page), 'This one?');
    await refuseSends(page, 400);
    await widget.sendMessage('Are you open on Sunday?');
    await widget.chat.getByText('Not sent').waitFor();
    await widget.chat.getByText('The photo could not be loaded').waitFor();
    await captureScreen(page, 'widget-errors');

    await refuseSends(page, 429);
    await widget.chat.getByRole('button', { name: 'Retry' }).last().click();
    await widget.chat.getByText('after a pause').waitFor();
    await captureScreen(page, 'widget-throttled');
  });

  test('widget: history', async ({ page, widget, thread }) => {
    await thread.sendReply('Yes, in two sizes.');
    await page.route(MESSAGES_ROUTE, async route => {
      const json = { ...(await (await route.fetch()).json()), next: route.request().url() };
      await route.fulfill({ json });
    });
    await widget.openChat();
    await widget.getButton('Show earlier messages').waitFor();
    await captureScreen(page, 'widget-earlier');

    await page.route(MESSAGES_ROUTE, route => route.abort());
    await widget.openChat();
    await widget.chat.getByText('could not be loaded').waitFor();
    await captureScreen(page, 'widget-load-error');

    await page.route(MESSAGES_ROUTE, () => undefined);
    await widget.openChat();
    await widget.chat.getByRole('progressbar').waitFor();
    await captureScreen(page, 'widget-loading');
  });

  test('widget: large text', async ({ page, widget }) => {
    await doubleTextSize(page);
    await widget.openChat('localhost');
    await refuseSends(page, 400);
    await widget.sendMessage('Are you open on Sunday?');
    await widget.chat.getByText('Not sent').waitFor();
    await captureScreen(page, 'widget-large-text');

    await widget.getButton('Your details').click();
    await captureScreen(page, 'widget-details-large-text');
  });

  for (const locale of ['es-MX', 'pt-BR']) {
    test.describe(locale, () => {
      test.use({ locale });

      test(`widget: ${locale}`, async ({ page, widget }) => {
        const composer = widget.chat.locator('textarea');
        await widget.openChat();
        await composer.fill('Monstera?');
        await composer.press('Enter');
        await widget.chat.locator('.delivered').waitFor();

        await page.clock.setFixedTime(Date.now() + 3 * DAY_MS);
        await refuseSends(page, 400);
        await composer.fill('Ficus?');
        await composer.press('Enter');
        await widget.chat.locator('.failed').waitFor();
        await captureScreen(page, `widget-conversation-${locale}`);

        await widget.chat.getByRole('banner').getByRole('button').first().click();
        await widget.chat.locator('#phone').fill('12');
        await page.keyboard.press('Enter');
        await widget.chat.locator('[aria-invalid="true"]').waitFor();
        await captureScreen(page, `widget-details-${locale}`);
      });
    });
  }
});

test('widget: long text in a brand colour', async ({ page, widget, organization }) => {
  const webConsole = new ConsolePage(page);
  await webConsole.signIn(organization.emails.admin);
  await webConsole.openSection('Organization');
  await webConsole.submitForm('Save changes', {
    Name: 'Cooperativa de Viveros y Jardines del Valle de Xochimilco SA',
  });
  await webConsole.openSection('Channels', 'allowed site');
  await webConsole.submitForm('Save changes', { Colour: '#ffd400' });

  await page.setViewportSize({ width: 390, height: 844 });
  await widget.openChat();
  await widget.sendMessage('monstera'.repeat(20));
  await widget.composer.fill('A very long question. '.repeat(200));
  await captureScreen(page, 'widget-long');
});
