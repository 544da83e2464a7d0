import { expect } from '@playwright/test';

import type { AppPage } from '../support/AppPage';
import { test } from '../support/fixtures';
import { createVisitor } from '../support/visitor';

async function swipeRow(app: AppPage, name: string, distance: number) {
  const { x, y, width, height } = await app.getRow(name).boundingBox();
  const { mouse } = app.page;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

test.beforeEach(async ({ app, organization, visitor }) => {
  await visitor.sendMessage('Hello');
  await app.signIn(organization.emails.agent);
  await app.getRow(visitor.name).hover();
});

test('a swipe to the right claims the conversation', async ({ app, visitor }) => {
  await swipeRow(app, visitor.name, 150);

  await expect(app.getRow(visitor.name).getByLabel('Assigned to Dan Kim')).toBeVisible();
});

test('a swipe to the left closes the conversation until Undo', async ({ app, visitor }) => {
  await swipeRow(app, visitor.name, -150);
  await expect(app.getRow(visitor.name)).toBeHidden();

  await app.getButton('Undo').click();

  await expect(app.getRow(visitor.name)).toBeVisible();
});

test('consecutive swipes close every conversation', async ({ app, organization, visitor }) => {
  const names = [visitor.name];
  for (let index = 0; index < 12; index++) {
    names.unshift(`Visitor #${index}.`);
    await createVisitor(organization.widget_key, names[0]).sendMessage('Hello');
  }

  for (const name of names) {
    await app.getRow(name).hover();
    await swipeRow(app, name, -150);
    await expect(app.getRow(name)).toBeHidden();
  }

  await expect(app.getText('All done')).toBeVisible();
});
