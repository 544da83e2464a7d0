import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export function createAxeBuilder(page: Page) {
  // Legacy mode runs in the page, instead of opening a second page for each analysis.
  // resultTypes runs every rule, but skips describing each node that passes.
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}
