import { expect } from '@playwright/test';

import { pressDeviceButton, setDeviceCheckbox } from '../support/devicePanel';
import { test } from '../support/fixtures';
import { enableLock } from '../support/lock';

test.beforeEach(async ({ app, organization, visitor }) => {
  await visitor.sendMessage('Is my order ready?');
  await app.signIn(organization.emails.agent);
  await enableLock(app);
  await app.openTab('Inbox');
  await expect(app.getRow(visitor.name)).toBeVisible();
});

for (const deviceAction of ['Background for 2 minutes', 'Restart the app']) {
  test(`the Lock screen comes before any data after "${deviceAction}"`, async ({
    app,
    page,
    visitor,
  }) => {
    await pressDeviceButton(page, deviceAction);

    await expect(app.getText('Baton is locked')).toBeVisible();
    expect(await page.locator('#app').ariaSnapshot()).not.toContain(visitor.name);

    await app.getButton('Match').click();
    await expect(app.getRow(visitor.name)).toBeVisible();
  });
}

test("the account's password unlocks a phone with no passcode prompt", async ({
  app,
  page,
  organization,
  visitor,
}) => {
  await setDeviceCheckbox(page, 'Biometrics enrolled', false);
  await setDeviceCheckbox(page, 'Passcode prompt available', false);
  await pressDeviceButton(page, 'Background for 2 minutes');
  const passwordField = page.getByLabel('Password', { exact: true });

  await passwordField.fill('wrong');
  await app.getButton('Unlock').click();
  await expect(app.getText('That password is not right.')).toBeVisible();

  await passwordField.fill(organization.password);
  await app.getButton('Unlock').click();
  await expect(app.getRow(visitor.name)).toBeVisible();
});
