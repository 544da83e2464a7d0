import { expect, type Page } from '@playwright/test';

import { AppPage } from '../support/AppPage';
import { moveAppToBackground, pressDeviceButton, setDeviceCheckbox } from '../support/devicePanel';
import { test } from '../support/fixtures';
import { enableLock } from '../support/lock';
import { createOrganizations } from '../support/organizations';
import { requestJson } from '../support/requestJson';
import { getUrl } from '../support/stack';
import { createVisitor } from '../support/visitor';

/** Resolves once the server delivers notifications to the page's socket. */
function waitForSubscription(page: Page) {
  return new Promise<void>(resolve =>
    page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => payload.includes('"subscribed"') && resolve())
    )
  );
}

test('a tap for another organization unlocks, switches and opens the thread', async ({
  app,
  page,
  organization,
}) => {
  const [secondOrganization] = await createOrganizations(
    `--agent-email=${organization.emails.agent}`
  );
  const subscription = waitForSubscription(page);
  await app.signIn(organization.emails.agent);
  await app.getRow(organization.org_name).click();
  await enableLock(app);
  await pressDeviceButton(page, 'Background for 2 minutes');
  await subscription;
  await createVisitor(secondOrganization.widget_key, 'Mateo Ruiz').sendMessage('Is my bike ready?');

  await pressDeviceButton(page, secondOrganization.org_name);
  await expect(app.getText('Baton is locked')).toBeVisible();
  await app.getButton('Match').click();

  await expect(page.getByRole('heading', { name: 'Mateo Ruiz' })).toBeVisible();
  await expect(app.getText('Is my bike ready?')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getText(secondOrganization.org_name)).toBeVisible();
});

test('a tap shows the message that arrived in the background', async ({
  app,
  page,
  organization,
  visitor,
  startConversation,
}) => {
  await startConversation('human');
  await Promise.all([waitForSubscription(page), app.signIn(organization.emails.agent)]);
  await app.openThread(visitor.name);
  await moveAppToBackground(page);
  await visitor.sendMessage('Are you there?');

  await pressDeviceButton(page, `${visitor.name}: Are you there?`);

  await expect(app.getText('Are you there?')).toBeVisible();
});

test('the relay receives no customer name or text', async ({
  app,
  page,
  organization,
  visitor,
}) => {
  const registration = page.waitForResponse(
    response => response.url().endsWith('/device-tokens') && response.status() === 201
  );
  await app.signIn(organization.emails.agent);
  const { token } = await (await registration).json();
  const listItems = () => requestJson('GET', getUrl('standIn', `/push/sent?token=${token}`));

  await visitor.sendMessage('Do you have monsteras?');

  await expect.poll(listItems).not.toEqual([]);
  expect(JSON.stringify(await listItems())).not.toMatch(/Herrera|monsteras/);
});

test('a denied permission shows a dismissible hint', async ({ app, page, organization }) => {
  const hint = page.getByText('Notifications are off, so you may miss customers.');
  await app.signIn(organization.emails.agent);
  await setDeviceCheckbox(page, 'Notifications allowed', false);
  await expect(hint).toBeVisible();

  await app.getButton('Dismiss').click();

  await expect(hint).toBeHidden();
});

test('the header names a colleague until their app is in the background', async ({
  app,
  browser,
  organization,
  visitor,
}) => {
  await visitor.sendMessage('Hello');
  await app.signIn(organization.emails.supervisor);
  await app.openThread(visitor.name);
  const colleague = new AppPage(await browser.newPage());
  await colleague.signIn(organization.emails.agent);
  await colleague.openThread(visitor.name);
  await expect(app.getText('Unassigned · Dan is viewing')).toBeVisible();

  await moveAppToBackground(colleague.page);

  await expect(app.getText('Unassigned')).toBeVisible();
  await colleague.page.close();
});
