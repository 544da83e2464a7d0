import { expect, type Page } from '@playwright/test';

import { DELIVERY_ENTRY } from '../support/fixtures';
import { FIRST_QUESTION, test } from '../support/widgetFixtures';
import { WidgetPage } from '../support/WidgetPage';

/** Returns a function that suspends the tab: it is hidden, and its socket loses every packet. */
async function installSuspensionControl(page: Page) {
  let isDroppingPackets = false;
  await page.routeWebSocket(/socket\.io/, socket => {
    socket.connectToServer().onMessage(packet => isDroppingPackets || socket.send(packet));
  });
  return async (isSuspended: boolean) => {
    isDroppingPackets ||= isSuspended;
    await page.frames()[1]!.evaluate(`
      Object.defineProperty(document, 'hidden', { value: ${isSuspended}, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    `);
  };
}

test('a visitor on another origin gets a live reply, and it is marked read', async ({
  widget,
  thread,
}) => {
  await thread.sendReply('Yes, in two sizes.');

  await expect(widget.bubbles).toContainText([FIRST_QUESTION, 'Yes, in two sizes.']);
  await expect.poll(() => thread.listMessageValues('status')).toEqual(['delivered', 'read']);
});

test('the visitor sees that a member read their message', async ({
  widget,
  thread,
  supervisorApi,
}) => {
  await supervisorApi.post(`/conversations/${thread.id}/read`);

  await expect(widget.bubbles).toContainText('Read');
});

test('after a reload, the launcher counts replies and the history returns', async ({
  page,
  widget,
  thread,
}) => {
  await page.reload();
  await thread.sendReply('Yes, in two sizes.');

  await expect(widget.launcher).toHaveAccessibleName('Open chat, 1 unread message');
  await expect.poll(() => thread.listMessageValues('status')).toEqual(['delivered', 'delivered']);
  await widget.launcher.click();
  await expect(widget.bubbles).toContainText([FIRST_QUESTION, 'Yes, in two sizes.']);
});

test('a tab suspended during two replies shows both in order when it resumes', async ({
  page,
  widget,
  thread,
}) => {
  const setSuspended = await installSuspensionControl(page);
  await widget.openChat();
  await thread.sendReply('One moment');
  await expect.poll(() => thread.listMessageValues('status')).toContain('read');

  await setSuspended(true);
  await thread.sendReply('First');
  await thread.sendReply('Second');
  await setSuspended(false);

  await expect(widget.bubbles).toHaveText([/monsteras/, /One moment/, /First/, /Second/]);
});

test('messages written offline are sent once and in order', async ({ context, widget, thread }) => {
  await context.setOffline(true);
  await widget.sendMessage('One');
  await widget.sendMessage('Two');
  await expect(widget.chat.getByRole('status')).toContainText('No connection');

  await context.setOffline(false);

  await expect(widget.chat.getByText('Delivered')).toHaveCount(3);
  expect(await thread.listMessageValues('body')).toEqual([FIRST_QUESTION, 'One', 'Two']);
});

test("a member's photo appears in the chat", async ({ page, widget, thread }) => {
  await thread.sendPhoto(await page.screenshot({ type: 'jpeg' }), 'This one?');

  await expect(widget.chat.getByAltText('Photo')).toHaveJSProperty('naturalWidth', 1280);
});

test('an automatic reply is labelled AI', async ({ widget, thread, supervisorApi }) => {
  await thread.sendReply('Yes, in two sizes.');
  await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
  await supervisorApi.post(`/conversations/${thread.id}/mode`, { mode: 'automation' });

  await widget.sendMessage(DELIVERY_ENTRY.questions[0]!);

  await expect(widget.bubbles.filter({ hasText: 'AI · Automatic reply' })).toContainText(
    DELIVERY_ENTRY.answer
  );
});

test('contact details reach the customer after a correction', async ({ widget, supervisorApi }) => {
  await widget.openChat();
  await widget.getButton('Add your name and contact').click();
  await widget.chat.getByLabel('Name').fill('Nara Lima');
  await widget.chat.getByLabel('Phone').fill('12');
  await widget.getButton('Save').click();
  await expect(widget.chat.getByLabel('Phone')).toHaveAccessibleDescription(/country code/);

  await widget.chat.getByLabel('Phone').fill('55 5555 0142');
  await widget.getButton('Save').click();

  await expect(widget.chat.getByRole('dialog')).toBeHidden();
  expect(await supervisorApi.listRows('/customers')).toMatchObject([
    { name: 'Nara Lima', phone: '+525555550142' },
  ]);
});

test('two tabs share one chat', async ({ context, widget, organization }) => {
  const secondTab = new WidgetPage(await context.newPage(), organization.widget_key);
  await secondTab.openChat();
  await widget.openChat();

  await widget.sendMessage('From the first tab');

  await expect(secondTab.bubbles).toContainText('From the first tab');
});

test('an invalid stored token starts a new chat', async ({ page, widget, organization }) => {
  await widget.visitShop();
  await page.evaluate(`localStorage['baton:${organization.widget_key}:token'] = '"erased"'`);
  await widget.openChat();

  await widget.sendMessage('Hello again');

  await expect(widget.bubbles).toHaveText(/Hello again.*Delivered/);
});
