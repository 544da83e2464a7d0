import { test } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { ConsolePage } from '../support/ConsolePage';
import { visitConsolePages } from '../support/consoleRoutes';

const VIEWPORTS = [
  { width: 320, height: 960 },
  { width: 1280, height: 960 },
];

test('console pages', async ({ page }) => {
  test.slow();
  await visitConsolePages(new ConsolePage(page), name =>
    captureScreen(page, `console-${name}`, VIEWPORTS)
  );
});
