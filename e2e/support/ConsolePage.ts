import type { Page } from '@playwright/test';

import { getUrl, TEST_PASSWORD } from './stack';

/** The web console, at a width where its navigation is visible. */
export class ConsolePage {
  constructor(readonly page: Page) {}

  async signIn(email: string) {
    await this.page.goto(getUrl('server', '/console/sign-in/password'));
    await this.submitForm('Sign in', { 'Work e-mail': email, Password: TEST_PASSWORD });
  }

  async openSection(name: string) {
    await this.page
      .getByRole('navigation', { name: 'Console' })
      .getByRole('link', { name, exact: true })
      .click();
  }

  async followLink(name: string | RegExp) {
    await this.page.getByRole('main').getByRole('link', { name }).first().click();
  }

  async fillFields(valueByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valueByLabel)) {
      await this.page.getByLabel(label, { exact: true }).fill(value);
    }
  }

  async submitForm(buttonName: string, valueByLabel: Record<string, string> = {}) {
    await this.fillFields(valueByLabel);
    await this.page.getByRole('button', { name: buttonName, exact: true }).click();
  }

  getCopyableValue(name: string) {
    return this.page.getByRole('group', { name }).locator('code').innerText();
  }
}
