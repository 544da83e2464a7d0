import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_PASSWORD } from './organizations';
import { getUrl } from './stack';

/** The phone app in its browser preview. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Skips covered screens, which stay mounted. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getRow(text: string) {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  async openApp() {
    await this.page.goto(getUrl('preview'));
  }

  async signIn(email: string, password = TEST_PASSWORD) {
    await this.openApp();
    await this.getField('Work e-mail').fill(email);
    await this.getButton('Use a password').click();
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.getButton('Sign in').click();
    await expect(this.getField('Work e-mail')).toBeHidden();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async openThread(customerName: string) {
    await this.getRow(customerName).click();
    await expect(this.getButton('Back')).toBeVisible();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name }).click();
  }

  async selectMenuItem(name: string) {
    await this.getButton('More actions').click();
    await this.getButton(name).click();
  }

  /** Scrolls at the viewport's center, where no floating button can take the wheel event. */
  async scrollList(distance: number) {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Scrolls by `distance` pixels at a time, while the list's pages load. */
  async scrollUntilVisible(target: Locator, distance: number) {
    await expect(async () => {
      await this.scrollList(distance);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  }

  async sendMessage(text: string) {
    await this.getField('Message').fill(text);
    await this.getButton('Send').click();
  }
}
