import { captureScreen } from '../support/capture';
import { DELIVERY_ENTRY } from '../support/fixtures';
import { DESKTOP_VIEWPORT, test } from '../support/widgetFixtures';

test('widget conversation', async ({ page, widget, thread, supervisorApi }) => {
  const photo = await page.locator('section svg').first().screenshot({ type: 'jpeg' });
  await thread.sendPhoto(photo, 'Yes! We can gift-wrap it too.');
  await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
  await supervisorApi.post(`/conversations/${thread.id}/mode`, { mode: 'automation' });
  await supervisorApi.post(`/conversations/${thread.id}/read`);
  await widget.sendMessage(DELIVERY_ENTRY.questions[0]!);
  await widget.chat.getByText('Automatic reply').waitFor();
  await captureScreen(page, 'widget-conversation', [DESKTOP_VIEWPORT]);

  await widget.launcher.click();
  await supervisorApi.post(`/conversations/${thread.id}/take-control`);
  await thread.sendReply('Order it here: https://example.com/plants/monstera-deliciosa-large');
  await widget.launcher.getByText('1').waitFor();
  await captureScreen(page, 'widget-unread');

  await widget.launcher.click();
  await widget.chat.getByAltText('Photo').waitFor();
  await captureScreen(page, 'widget-conversation');

  await widget.sendMessage('monstera'.repeat(20));
  await widget.composer.fill('A very long question. '.repeat(200));
  await captureScreen(page, 'widget-long');

  await page.route('**/webchat/messages*', () => undefined);
  await page.reload();
  await widget.launcher.click();
  await widget.chat.getByRole('progressbar').waitFor();
  await captureScreen(page, 'widget-loading');
});

test('widget states', async ({ page, context, widget }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await widget.openChat();
  await captureScreen(page, 'widget-empty');

  await widget.getButton('Your details').click();
  await widget.chat.getByLabel('E-mail').fill('nara@');
  await widget.getButton('Save').click();
  await widget.chat.getByText('Enter an address').waitFor();
  await captureScreen(page, 'widget-details');
  await widget.getButton('Cancel').click();

  await context.setOffline(true);
  await widget.sendMessage('Are you open on Sunday?');
  await widget.chat.getByText('No connection').waitFor();
  await captureScreen(page, 'widget-offline');

  await context.route('**/webchat/messages', route => route.fulfill({ status: 400 }));
  await context.setOffline(false);
  await widget.openChat();
  await widget.chat.getByText('Not sent').waitFor();
  await captureScreen(page, 'widget-errors');
});
