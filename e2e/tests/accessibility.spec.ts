import { expect, type Page } from '@playwright/test';

import { visitMainScreens } from '../support/appScreens';
import { createAxeBuilder } from '../support/axe';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';

const MIN_TOUCH_SIZE = 44;
// axe's other rules concern web pages, and say nothing about the phone app.
const AXE_RULES = [
  'aria-command-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

function listSmallTargets(page: Page) {
  return (['button', 'checkbox', 'radio', 'tab', 'textbox'] as const)
    .map(role => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(element => {
            const { width, height } = element.getBoundingClientRect();
            return Math.min(width, height) < minSize;
          })
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TOUCH_SIZE
    );
}

test.beforeEach(({ app }) => openSampleOrganization(app));

test('every touch target is at least 44 points', async ({ app, page }) => {
  await visitMainScreens(app, 'Hotel Alameda', async screenName => {
    expect.soft(await listSmallTargets(page), screenName).toEqual([]);
  });
});

test('axe finds no missing label and no low contrast', async ({ app, page }) => {
  await visitMainScreens(app, 'Hotel Alameda', async screenName => {
    const { violations } = await createAxeBuilder(page).withRules(AXE_RULES).analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`)
    );
    expect.soft(failures, screenName).toEqual([]);
  });
});
