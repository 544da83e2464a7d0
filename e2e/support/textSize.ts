import type { Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;

/** Sets the browser's font size to 200%. A cross-site iframe keeps the default. */
export async function doubleTextSize(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 2 * DEFAULT_FONT_SIZE } });
}
