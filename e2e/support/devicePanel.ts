import type { Locator, Page } from '@playwright/test';

const PANEL_VIEWPORT = { width: 900, height: 844 };

/** Widens the window while `operate` runs, because the panel is hidden at phone widths. */
async function operateDevicePanel(page: Page, operate: (panel: Locator) => Promise<unknown>) {
  const viewport = page.viewportSize() ?? PANEL_VIEWPORT;
  await page.setViewportSize(PANEL_VIEWPORT);
  await operate(page.getByRole('complementary', { name: 'Simulated device' }));
  await page.setViewportSize(viewport);
}

export function pressDeviceButton(page: Page, name: string) {
  return operateDevicePanel(page, panel => panel.getByRole('button', { name }).click());
}

export function moveAppToBackground(page: Page) {
  return operateDevicePanel(page, panel =>
    panel.getByLabel('App state').selectOption('background')
  );
}

export function setDeviceCheckbox(page: Page, label: string, isChecked: boolean) {
  return operateDevicePanel(page, panel => panel.getByLabel(label).setChecked(isChecked));
}
