import { expect } from '@playwright/test';

import { getUrl } from '../support/stack';
import { test } from '../support/widgetFixtures';
import { WidgetPage } from '../support/WidgetPage';

// These tests send nothing, so they share a seeded organization.
const seededTest = test.extend({
  widget: ({ page }, use) => use(new WidgetPage(page, 'casa-verde')),
});

seededTest('the chat is not loaded before the first open', async ({ page, widget }) => {
  await widget.visitShop();

  await expect(widget.launcher).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

seededTest(
  'a chat first opened offline appears when the network returns',
  async ({ context, page, widget }) => {
    await widget.visitShop();
    await widget.launcher.waitFor();
    await context.setOffline(true);
    await widget.launcher.click();
    await expect(page.getByRole('status')).toHaveText('Connecting…');

    await context.setOffline(false);

    await expect(widget.composer).toBeVisible();
  }
);

seededTest('a site that is not allowed gets a reason and no launcher', async ({ page, widget }) => {
  const warning = page.waitForEvent('console', message => message.type() === 'warning');

  await widget.visitShop('unlisted.localhost');

  expect((await warning).text()).toContain("not among the channel's allowed sites");
  await expect(widget.launcher).toHaveCount(0);
});

seededTest('a site that is not allowed cannot frame the chat', async ({ page, widget }) => {
  await widget.visitShop('unlisted.localhost');
  const failedRequest = page.waitForEvent('requestfailed', request =>
    request.isNavigationRequest()
  );

  await page.setContent(`<iframe src="${getUrl('server', '/webchat/widgets/casa-verde/chat')}">`);

  expect((await failedRequest).failure()?.errorText).toBe('net::ERR_BLOCKED_BY_RESPONSE');
});

seededTest('the keyboard opens and closes the chat', async ({ page, widget }) => {
  await widget.visitShop();
  await widget.launcher.press('Enter');
  await expect(widget.composer).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(widget.panel).toBeHidden();
  await expect(widget.launcher).toBeFocused();
});

seededTest('Escape on the launcher closes the chat', async ({ widget }) => {
  await widget.openChat();

  await widget.launcher.press('Escape');

  await expect(widget.panel).toBeHidden();
});

seededTest("the chat fills a phone's screen", async ({ page, widget }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await widget.openChat();

  expect(await widget.panel.boundingBox()).toEqual({ x: 0, y: 0, width: 320, height: 640 });
});

seededTest('a page of the server previews unsaved settings', async ({ page, widget }) => {
  await page.goto(getUrl('server', '/health'));
  await page.setContent('<iframe src="/webchat/widgets/casa-verde/chat" height="500"></iframe>');

  await page.evaluate(
    `frames[0].postMessage({ type: 'preview', greeting: 'Hey', color: '#ffd400' })`
  );

  await expect(widget.chat.getByText('Hey')).toBeVisible();
  await expect(widget.chat.locator('.avatar')).toHaveCSS('background-color', 'rgb(255, 212, 0)');
});

seededTest.describe('in a Brazilian browser', () => {
  seededTest.use({ locale: 'pt-BR' });

  seededTest('the widget is in Portuguese', async ({ widget }) => {
    await widget.openChat();

    await expect(widget.launcher).toHaveAccessibleName('Fechar chat');
    await expect(widget.chat.getByText('Olá! Como podemos ajudar?')).toBeVisible();
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ page, widget, thread }) => {
    await page.emulateMedia({ colorScheme });
    await thread.sendPhoto(await page.screenshot({ type: 'jpeg' }), 'See https://example.com');
    await widget.chat.getByAltText('Photo').waitFor();
    expect(await widget.listAccessibilityViolations()).toEqual([]);

    await widget.getButton('Your details').click();
    expect(await widget.listAccessibilityViolations()).toEqual([]);
  });
}
