import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('dragging a sheet down by its title closes it', async ({ app, page, organization }) => {
  await app.signIn(organization.emails.agent);
  await app.openTab('Settings');
  await app.getRow('Appearance').click();
  const title = page.getByRole('heading', { name: 'Appearance' });
  await title.hover();
  const { x, y } = await title.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + 150, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
