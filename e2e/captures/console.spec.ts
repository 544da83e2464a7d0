import { captureScreen, PHONE_VIEWPORTS } from '../support/capture';
import { test } from '../support/consoleFixtures';
import { visitAccessStates } from '../support/consoleScenarios/access';
import { visitFirstRun } from '../support/consoleScenarios/firstRun';
import { visitImportSteps } from '../support/consoleScenarios/imports';
import { visitLongText } from '../support/consoleScenarios/longText';
import { visitProblemStates } from '../support/consoleScenarios/problems';
import { visitSamplePages } from '../support/consoleScenarios/samplePages';
import { runScenario } from '../support/consoleScenarios/scenario';
import { visitServerFailures } from '../support/consoleScenarios/serverFailures';
import { visitTemplateLink } from '../support/consoleScenarios/templateLink';
import { doubleTextSize } from '../support/textSize';
import { DESKTOP_VIEWPORT } from '../support/widgetFixtures';

const SCENARIOS = {
  'sample pages': visitSamplePages,
  access: visitAccessStates,
  'first run': visitFirstRun,
  problems: visitProblemStates,
  'server failures': visitServerFailures,
  'long text': visitLongText,
  import: visitImportSteps,
  'template link': visitTemplateLink,
};
// A scenario continues at the last width, where the navigation is visible.
const VIEWPORTS = [...PHONE_VIEWPORTS, DESKTOP_VIEWPORT];

for (const [title, scenario] of Object.entries(SCENARIOS)) {
  test(`console: ${title}`, async ({ page, webConsole }) => {
    test.slow();
    await runScenario(scenario, webConsole, async name => {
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
