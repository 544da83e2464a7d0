import { expect } from '@playwright/test';

import { test } from '../support/consoleFixtures';
import { visitAccessStates } from '../support/consoleScenarios/access';
import { visitImportSteps } from '../support/consoleScenarios/imports';
import { visitSamplePages } from '../support/consoleScenarios/samplePages';
import { runScenario } from '../support/consoleScenarios/scenario';
import { visitTemplateLink } from '../support/consoleScenarios/templateLink';
import { doubleTextSize } from '../support/textSize';
import { DESKTOP_VIEWPORT } from '../support/widgetFixtures';

const PHONE_VIEWPORT = { width: 320, height: 640 };
const DISPLAYS = [
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
] as const;
const SCENARIOS = {
  sample: visitSamplePages,
  access: visitAccessStates,
  import: visitImportSteps,
  'template link': visitTemplateLink,
};

for (const [title, scenario] of Object.entries(SCENARIOS)) {
  test(`${title} pages pass axe and fit the viewport`, async ({ page, webConsole }) => {
    test.slow();
    await runScenario(scenario, webConsole, async name => {
      for (const { colorScheme, viewport } of DISPLAYS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });

        expect.soft(await webConsole.listAccessibilityViolations(), name).toEqual([]);
        expect
          .soft(await page.evaluate('document.documentElement.scrollWidth'), name)
          .toBe(viewport.width);
      }
    });
  });
}

test("text follows the browser's font size", async ({ page, webConsole }) => {
  await webConsole.signIn('dan@example.com');

  await doubleTextSize(page);

  await expect(page.locator('body')).toHaveCSS('font-size', '30px');
});

test('the skip link leads past the navigation', async ({ page, webConsole }) => {
  await webConsole.signIn('dan@example.com');
  await page.getByRole('heading', { name: 'Home' }).waitFor();

  for (const key of ['Tab', 'Enter', 'Tab']) {
    await page.keyboard.press(key);
  }

  await expect(page.getByRole('button', { name: 'Copy' })).toBeFocused();
});

test('an error of the whole form takes focus', async ({ page, webConsole }) => {
  await webConsole.signIn(`nobody-${Date.now()}@example.com`);

  await expect(page.getByRole('alert')).toBeFocused();
});

test('the first invalid field takes focus', async ({ page, webConsole }) => {
  await webConsole.openSampleOrganization();
  await webConsole.openSection('Saved replies', 'New saved reply');

  await webConsole.submitForm('Save reply', { Shortcut: 'two words', Reply: 'Hi' });

  await expect(page.getByLabel('Shortcut')).toBeFocused();
});

test('the pause switch keeps focus', async ({ page, webConsole, organization }) => {
  await webConsole.signIn(organization.emails.supervisor);
  await webConsole.openSection('Assistant');

  await page.getByRole('switch').press('Space');

  await expect(page.getByRole('switch', { checked: true })).toBeFocused();
});

test('Cancel closes a confirmation each time, and restores focus', async ({ page, webConsole }) => {
  await webConsole.openSampleOrganization();
  await webConsole.openSection('Saved replies', /^\//);
  await page.waitForLoadState();
  const deleteButton = page.getByRole('button', { name: 'Delete' });

  for (let attempt = 0; attempt < 2; attempt++) {
    await deleteButton.press('Enter');
    await page.getByRole('button', { name: 'Cancel' }).press('Enter');
  }

  await expect(deleteButton).toBeFocused();
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE_VIEWPORT });

  test.beforeEach(async ({ page, webConsole }) => {
    await webConsole.signIn('dan@example.com');
    await page.waitForLoadState();
    await page.getByRole('button', { name: 'Menu' }).click();
  });

  test('the menu opens the navigation', async ({ page, webConsole }) => {
    await webConsole.openSection('Your account');

    await expect(page.getByRole('heading', { name: 'Your account' })).toBeVisible();
  });

  test('the page is inert until Escape closes the menu', async ({ page }) => {
    await expect(page.locator('main')).toHaveAttribute('inert');

    await page.keyboard.press('Escape');

    await expect(page.locator('main')).not.toHaveAttribute('inert');
  });
});
