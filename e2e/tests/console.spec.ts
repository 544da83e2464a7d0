import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ConsolePage } from '../support/ConsolePage';
import { visitConsolePages } from '../support/consoleRoutes';
import { test as baseTest, DELIVERY_ENTRY } from '../support/fixtures';
import { DESKTOP_VIEWPORT } from '../support/widgetFixtures';

const PHONE_VIEWPORT = { width: 320, height: 640 };
const DISPLAYS = [
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
] as const;

const test = baseTest.extend<{ webConsole: ConsolePage }>({
  viewport: DESKTOP_VIEWPORT,
  async webConsole({ page }, use) {
    const logLines: string[] = [];
    page.on('console', message => logLines.push(message.text()));
    await use(new ConsolePage(page));
    expect(logLines.filter(line => line.includes('Content Security Policy'))).toEqual([]);
    expect(await page.pageErrors()).toEqual([]);
  },
});

test('pages are accessible and fit the viewport', async ({ page, webConsole }) => {
  test.slow();
  await visitConsolePages(webConsole, async name => {
    for (const { colorScheme, viewport } of DISPLAYS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      // Legacy mode runs in the page, instead of opening a second page for each analysis.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .exclude('iframe')
        .analyze();
      const pageWidth = await page.evaluate('document.documentElement.scrollWidth');

      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
          name
        )
        .toEqual([]);
      expect.soft(pageWidth, name).toBe(viewport.width);
    }
  });
});

test('the menu opens the navigation on a phone', async ({ page, webConsole }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await webConsole.signIn('dan@example.com');

  await page.getByRole('button', { name: 'Menu' }).click();
  await webConsole.openSection('Your account');

  await expect(page.getByRole('heading', { name: 'Your account' })).toBeVisible();
});

test('the template preview shows typed values', async ({ page, webConsole }) => {
  await webConsole.signIn('dan@example.com');
  await webConsole.openSection('Send a template');
  await webConsole.followLink('Follow up');

  await webConsole.fillFields({ 'Message value {{1}}': '<b>Nara</b>' });

  await expect(page.getByText('<b>Nara</b>')).toBeVisible();
});

test('leaving a refused form asks first', async ({ page, webConsole }) => {
  await webConsole.signIn('olga@example.com');
  await webConsole.followLink('Casa Verde Plants');
  await webConsole.openSection('Members');
  await webConsole.followLink('Invite a member');
  await webConsole.submitForm('Send invitation', { Name: 'Dan', 'Work e-mail': 'dan@example.com' });
  await page.getByText('Already a member').waitFor();
  await page.waitForLoadState();
  const dialogTypes: string[] = [];
  page.once('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await webConsole.openSection('Home');

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('the chat preview shows an unsaved greeting', async ({ page, webConsole, organization }) => {
  await webConsole.signIn(organization.emails.admin);
  await webConsole.openSection('Channels');
  await webConsole.followLink('allowed site');

  await webConsole.fillFields({ Greeting: 'Ask us about ferns' });

  await expect(page.frameLocator('iframe').getByText('Ask us about ferns')).toBeVisible();
});

test('an entry is deleted after confirmation', async ({
  page,
  webConsole,
  organization,
  supervisorApi,
}) => {
  await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
  await webConsole.signIn(organization.emails.supervisor);
  await webConsole.openSection('Knowledge');
  await webConsole.followLink(DELIVERY_ENTRY.title);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No entries yet')).toBeVisible();
});
