import { captureScreen, PHONE_VIEWPORTS } from '../support/capture';
import { test } from '../support/consoleFixtures';
import { visitAccessStates } from '../support/consoleTours/access';
import { visitFirstRun } from '../support/consoleTours/firstRun';
import { visitImportSteps } from '../support/consoleTours/imports';
import { visitLongText } from '../support/consoleTours/longText';
import { visitProblemStates } from '../support/consoleTours/problems';
import { visitSamplePages } from '../support/consoleTours/samplePages';
import { visitTemplateLink } from '../support/consoleTours/templateLink';
import { runTour } from '../support/consoleTours/tour';
import { doubleTextSize } from '../support/textSize';
import { DESKTOP_VIEWPORT } from '../support/widgetFixtures';

const TOURS = {
  'sample pages': visitSamplePages,
  access: visitAccessStates,
  'first run': visitFirstRun,
  problems: visitProblemStates,
  'long text': visitLongText,
  import: visitImportSteps,
  'template link': visitTemplateLink,
};
// A tour continues at the last width, where the navigation is visible.
const VIEWPORTS = [...PHONE_VIEWPORTS, DESKTOP_VIEWPORT];

for (const [title, tour] of Object.entries(TOURS)) {
  test(`console: ${title}`, async ({ page, webConsole }) => {
    test.slow();
    await runTour(tour, webConsole, async name => {
      const hasDialog = await page.getByRole('alertdialog').isVisible();
      await captureScreen(page, `console-${name}`, VIEWPORTS, { fullPage: !hasDialog });
    });
  });
}

test('console: large text', async ({ page, webConsole }) => {
  await webConsole.openSampleOrganization();
  const homeUrl = page.url();
  // A full-page screenshot would reset the text size.
  const tallViewports = VIEWPORTS.map(({ width }) => ({ width, height: 2000 }));
  await doubleTextSize(page);
  for (const path of ['', 'members', 'readiness', 'assistant']) {
    await page.goto(homeUrl + path);
    await captureScreen(page, `console-${path || 'home'}-large-text`, tallViewports);
  }
});

test('console: menu', async ({ page, webConsole }) => {
  await webConsole.openSampleOrganization();
  await page.setViewportSize(PHONE_VIEWPORTS[0]!);
  await page.getByRole('button', { name: 'Menu' }).click();
  await captureScreen(page, 'console-menu');
});
