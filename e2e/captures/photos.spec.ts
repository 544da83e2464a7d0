import { captureScreen } from '../support/capture';
import { setDeviceCheckbox } from '../support/devicePanel';
import { attachCameraPhoto } from '../support/photos';
import { test } from './fixtures';

test('photos', async ({ app, page, visitor, openVisitorThread }) => {
  test.slow();
  await openVisitorThread('human', 'supervisor');

  await app.getButton('Attach photo').click();
  await captureScreen(page, 'photo-sources');
  await app.getButton('Take photo').click();
  await app.selectOption('1:1');
  await app.getButton('Zoom in').click();
  await captureScreen(page, 'photo-crop');

  await app.getButton('Use photo').click();
  await app.sendMessage('This is the large one. Shall I reserve it?');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await app.getButton('View photo').click();
  await captureScreen(page, 'photo-viewer');
  await app.getButton('Back').click();

  await page.route('**/attachments', () => undefined);
  await attachCameraPhoto(app);
  await captureScreen(page, 'photo-composer');

  await page.route(/\/attachments/, route => route.fulfill({ status: 503 }));
  await app.getButton('Send').click();
  await app.getText('Queued').waitFor();
  await page.reload();
  await app.openThread(visitor.name);
  await app.getButton('Retry').waitFor();
  await captureScreen(page, 'photo-failures');

  await setDeviceCheckbox(page, 'Camera allowed', false);
  await app.getButton('Attach photo').click();
  await captureScreen(page, 'photo-camera-denied');
});
