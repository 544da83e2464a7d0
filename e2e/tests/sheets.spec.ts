import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test.beforeEach(async ({ app, organization }) => {
  await app.signIn(organization.emails.agent);
  await app.openTab('Settings');
  await app.getRow('Appearance').click();
});

test('dragging a sheet down by its title closes it', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Appearance' });
  await title.hover();
  const { x, y } = await title.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + 150, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('closing a sheet returns the focus to the row that opened it', async ({ app }) => {
  await app.selectOption('System');

  await expect(app.getRow('Appearance')).toBeFocused();
});
