import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

/** Ends on the Settings tab. */
export async function enableLock(app: AppPage) {
  const toggle = app.page.getByRole('switch', { name: 'Biometric lock' });
  await app.openTab('Settings');
  await toggle.click();
  await app.getButton('Match').click();
  await expect(toggle).toBeChecked();
}
