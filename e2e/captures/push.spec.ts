import { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/capture';
import { setDeviceCheckbox } from '../support/devicePanel';
import { test } from '../support/fixtures';

test('blocked notifications and a viewer', async ({
  app,
  page,
  browser,
  organization,
  visitor,
}) => {
  await visitor.sendMessage('Do you have monsteras in stock?');
  await app.signIn(organization.emails.supervisor);
  await setDeviceCheckbox(page, 'Notifications allowed', false);
  await app.getRow(visitor.name).waitFor();
  await captureScreen(page, 'inbox-notifications-blocked');

  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await captureScreen(page, 'settings-notifications-blocked');

  await app.openTab('Inbox');
  await app.openThread(visitor.name);
  const colleague = new AppPage(await browser.newPage());
  await colleague.signIn(organization.emails.agent);
  await colleague.openThread(visitor.name);
  await app.getText(/Dan is viewing/).waitFor();
  await captureScreen(page, 'thread-viewer');
  await colleague.page.close();
});
