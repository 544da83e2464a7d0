import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

/** Opens each main screen in turn. `customerName` must have a pending draft and a lead. */
export async function visitMainScreens(
  app: AppPage,
  customerName: string,
  onScreen: (screenName: string) => Promise<void>
) {
  await app.getRow(customerName).waitFor();
  await onScreen('inbox');

  await app.openThread(customerName);
  await app.getButton('Approve').waitFor();
  await onScreen('thread');

  await app.selectMenuItem('Add task');
  await app.getField('Title').waitFor();
  await onScreen('task-editor');
  await app.getButton('Back').click();

  await app.getRow(customerName).click();
  await app.getButton('Add note').waitFor();
  await onScreen('profile');
  await app.getButton('Back').click();
  await app.getButton('Back').click();

  for (const [tabName, control] of [
    ['Review', app.getButton('Reject')],
    ['Tasks', app.getRow(customerName).first()],
    ['Settings', app.getRow('Switch')],
    ['Leads', app.getRow(customerName)],
  ] as const) {
    await app.openTab(tabName);
    await expect(control).toBeEnabled();
    await onScreen(tabName.toLowerCase());
  }

  await app.getRow(customerName).click();
  await app.getButton('Edit').waitFor();
  await onScreen('lead');
}
