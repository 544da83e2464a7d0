import type { Page } from '@playwright/test';

const LAYOUT_FRAME_COUNT = 8;

export const PHONE_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Writes `screenshots/<name>-<theme>-<width>.png` for both themes and both widths. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports = PHONE_VIEWPORTS,
  { fullPage = false } = {}
) {
  await page.evaluate('document.fonts.ready');
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: `screenshots/${name}-${colorScheme}-${viewport.width}.png`,
        fullPage,
      });
    }
  }
}

/** Lists measure their rows over several frames after a resize. */
export async function waitForLayout(page: Page) {
  for (let index = 0; index < LAYOUT_FRAME_COUNT; index++) {
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
}
