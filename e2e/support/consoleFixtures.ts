import { expect } from '@playwright/test';

import { ConsolePage } from './ConsolePage';
import { test as baseTest } from './fixtures';
import { DESKTOP_VIEWPORT } from './widgetFixtures';

export const test = baseTest.extend<{ webConsole: ConsolePage }>({
  viewport: DESKTOP_VIEWPORT,
  async webConsole({ page }, use) {
    const logLines: string[] = [];
    page.on('console', message => logLines.push(message.text()));
    await use(new ConsolePage(page));
    expect(logLines.filter(line => line.includes('Content Security Policy'))).toEqual([]);
    expect(await page.pageErrors()).toEqual([]);
  },
});
