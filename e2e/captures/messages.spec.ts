import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';

const TALL_VIEWPORTS = [
  { width: 320, height: 2100 },
  { width: 390, height: 2100 },
];

test('WhatsApp messages', async ({ app, page }) => {
  await page.setViewportSize(TALL_VIEWPORTS[0]);
  await openSampleOrganization(app);
  await app.getRow('James Whitfield').waitFor();
  await captureScreen(page, 'inbox-previews', TALL_VIEWPORTS);

  await app.openThread('Camila Reyes');
  await app.getButton('Play video').waitFor();
  await captureScreen(page, 'thread-message-types', TALL_VIEWPORTS);

  await app.getButton('Play video').click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen(page, 'video-player');
  await app.getButton('Back').click();

  for (const [customerName, visibleText, screenName] of [
    ['Rafael Souza', 'Retry', 'thread-voice-note'],
    ['Óscar Peña', 'Forwarded', 'thread-placeholders'],
    ['James Whitfield', 'AI-sent', 'thread-window-closed'],
  ]) {
    await app.getButton('Back').click();
    await page.setViewportSize(TALL_VIEWPORTS[0]);
    await app.openThread(customerName);
    await app.getText(visibleText).waitFor();
    await captureScreen(page, screenName);
  }
});
