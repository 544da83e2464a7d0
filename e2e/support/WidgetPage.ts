import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getUrl } from './stack';

/** The widget on the stand-in's shop page. */
export class WidgetPage {
  constructor(
    private readonly page: Page,
    private readonly widgetKey: string
  ) {}

  get launcher() {
    return this.page.locator('baton-widget').locator('button');
  }

  get panel() {
    return this.page.getByRole('dialog');
  }

  get chat() {
    return this.page.frameLocator('iframe');
  }

  get composer() {
    return this.chat.getByRole('textbox', { name: 'Message' });
  }

  get bubbles() {
    return this.chat.getByRole('article');
  }

  getButton(name: string) {
    return this.chat.getByRole('button', { name });
  }

  /** The default host differs from the server's, so the iframe is cross-site as in production. */
  async visitShop(hostname = '127.0.0.1') {
    const url = new URL(getUrl('standIn', `/shop/${this.widgetKey}`));
    await this.page.goto(Object.assign(url, { hostname }).href);
  }

  async openChat(hostname?: string) {
    await this.visitShop(hostname);
    await this.launcher.click();
    await this.panel.waitFor();
  }

  async sendMessage(body: string) {
    await this.composer.fill(body);
    await this.composer.press('Enter');
  }

  async listAccessibilityViolations() {
    // The shop and the chat are two documents, each with its own banner and main landmark.
    const axe = new AxeBuilder({ page: this.page }).disableRules('landmark-unique');
    const { violations } = await axe.analyze();
    return violations.map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html).join(' ')}`);
  }
}
