import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { AppPage } from '../support/AppPage';
import { pressDeviceButton, setDeviceCheckbox } from '../support/devicePanel';
import { test } from '../support/fixtures';
import type { MemberApi } from '../support/memberApi';
import {
  attachCameraPhoto,
  inspectJpeg,
  performTouchGesture,
  writeRotatedPhoto,
} from '../support/photos';
import { getUrl } from '../support/stack';

let conversationId: string;

test.beforeEach(async ({ app, organization, visitor, startConversation }) => {
  conversationId = await startConversation('human');
  await app.signIn(organization.emails.agent);
  await app.openThread(visitor.name);
});

async function listMemberMessages(api: MemberApi) {
  const messages = await api.listRows(`/messages?conversation_id=${conversationId}`);
  return messages.filter(message => message.author_kind === 'member').reverse();
}

async function chooseRotatedPhoto(app: AppPage) {
  const path = test.info().outputPath('original.jpg');
  await writeRotatedPhoto(path);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Attach photo').click();
  await app.getButton('Choose from gallery').click();
  await (await fileChooser).setFiles(path);
  await app.getButton('Use photo').waitFor();
}

async function sendAndInspectPhoto(app: AppPage, api: MemberApi) {
  await app.getButton('Use photo').click();
  await app.getButton('Send').click();
  await expect.poll(() => listMemberMessages(api)).toHaveLength(1);
  const [message] = await listMemberMessages(api);
  const url = getUrl('server', `/attachments/${message.attachment_id}`);
  const response = await app.page.request.get(url, { headers: api.headers });
  const path = test.info().outputPath('sent.jpg');
  await writeFile(path, await response.body());
  return inspectJpeg(path);
}

test('attach explains a denied camera and offers Open settings', async ({ app, page }) => {
  await setDeviceCheckbox(page, 'Camera allowed', false);

  await app.getButton('Attach photo').click();

  await expect(app.getText(/Baton needs the camera/)).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('the camera works and the text is kept after it is allowed', async ({ app, page }) => {
  await setDeviceCheckbox(page, 'Camera allowed', false);
  await app.getField('Message').fill('This one?');
  await app.getButton('Attach photo').click();
  await app.getButton('Open settings').click();

  await setDeviceCheckbox(page, 'Camera allowed', true);
  await pressDeviceButton(page, '2 minutes');
  await app.getButton('Take photo').click();
  await app.getButton('Use photo').click();

  await expect(app.getText('Ready to send')).toBeVisible();
  await expect(app.getField('Message')).toHaveValue('This one?');
});

test('a rotated photo arrives upright, small and without GPS data', async ({
  app,
  supervisorApi,
}) => {
  await chooseRotatedPhoto(app);

  const photo = await sendAndInspectPhoto(app, supervisorApi);

  expect(photo).toEqual({ size: [1200, 1600], hasExif: false, top: 'red', bottom: 'blue' });
});

test('pinch and pan select the part that is sent', async ({ app, page, supervisorApi }) => {
  await chooseRotatedPhoto(app);

  await performTouchGesture(page, [170, 380, 40, 380], [220, 380, 350, 380]);
  await performTouchGesture(page, [195, 660, 195, 100]);

  const photo = await sendAndInspectPhoto(app, supervisorApi);
  expect(photo).toMatchObject({ top: 'blue', bottom: 'blue' });
});

test('a queued photo survives a restart and is sent in order', async ({
  app,
  page,
  supervisorApi,
}) => {
  await setDeviceCheckbox(page, 'Airplane mode', true);
  await app.sendMessage('First');
  await attachCameraPhoto(app);
  await app.sendMessage('Second');
  await app.sendMessage('Third');
  await expect(app.getText('Queued')).toHaveCount(3);

  await page.reload();
  await setDeviceCheckbox(page, 'Airplane mode', false);

  await expect
    .poll(() => listMemberMessages(supervisorApi))
    .toMatchObject([{ body: 'First' }, { body: 'Second', kind: 'image' }, { body: 'Third' }]);
});

test('a downloaded photo zooms in the viewer on a double tap', async ({ app, page, visitor }) => {
  await attachCameraPhoto(app);
  await app.sendMessage('This one?');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await page.reload();
  await app.openThread(visitor.name);
  await app.getButton('View photo').click();
  const photo = page.getByLabel('Photo', { exact: true }).filter({ visible: true });
  await photo.waitFor();

  await page.mouse.dblclick(195, 400);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});
