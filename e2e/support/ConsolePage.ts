import type { Page } from '@playwright/test';

import { createAxeBuilder } from './axe';
import { readSignInCode } from './mailbox';
import { TEST_PASSWORD } from './organizations';
import { getUrl } from './stack';

/** The web console, at a width where its navigation is visible. */
export class ConsolePage {
  constructor(readonly page: Page) {}

  async signIn(email: string) {
    await this.page.goto(getUrl('server', '/console/sign-in/password'));
    await this.submitForm('Sign in', { 'Work e-mail': email, Password: TEST_PASSWORD });
  }

  async openSampleOrganization() {
    await this.signIn('olga@example.com');
    await this.followLink('Casa Verde Plants');
  }

  async signInByCode(email: string) {
    await this.page.goto(getUrl('server', '/console/'));
    await this.submitForm('E-mail me a code', { 'Work e-mail': email });
    await this.submitForm('Sign in', { '6-digit code': await readSignInCode(email) });
  }

  /** Follows the navigation item `name`, then each link of `linkNames`. */
  async openSection(name: string, ...linkNames: (string | RegExp)[]) {
    await this.page
      .getByRole('navigation', { name: 'Console' })
      .getByRole('link', { name, exact: true })
      .click();
    for (const linkName of linkNames) {
      await this.followLink(linkName);
    }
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

  async previewImport(csvText: string) {
    const file = { name: 'import.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText) };
    await this.page.getByLabel('CSV file').setInputFiles(file);
    await this.submitForm('Preview');
  }

  async listAccessibilityViolations() {
    const { violations } = await createAxeBuilder(this.page).exclude('iframe').analyze();
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  }

  getCopyableValue(name: string) {
    return this.page.getByRole('group', { name }).locator('code').innerText();
  }
}
