import { readFileSync } from 'node:fs';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';

const LANGUAGE_NAMES = { es: 'Español', 'pt-BR': 'Português' };
const VIEWPORTS = [{ width: 320, height: 640 }];

function readTexts(language: string, topic: string) {
  const url = new URL(`../../apps/mobile/src/i18n/${language}/${topic}.json`, import.meta.url);
  return JSON.parse(readFileSync(url, 'utf8'));
}

for (const [language, languageName] of Object.entries(LANGUAGE_NAMES)) {
  test(`main screens in ${language}`, async ({ app, page }) => {
    const backButton = app.getButton(readTexts(language, 'common').back);

    function captureTranslation(name: string) {
      return captureScreen(page, `${language}-${name}`, VIEWPORTS);
    }

    function openTab(topic: string) {
      return app.openTab(readTexts(language, topic).title);
    }

    await openSampleOrganization(app);
    await app.openTab('Settings');
    await app.getRow('Language').click();
    await app.selectOption(languageName);
    await captureTranslation('settings');

    await openTab('inbox');
    await captureTranslation('inbox');
    await app.getRow('Rafael Souza').click();
    await app.getField(readTexts(language, 'thread').composer.label).waitFor();
    await captureTranslation('thread-human');
    await backButton.click();
    await app.getRow('Lucía Fernández').click();
    await app.getButton(readTexts(language, 'thread').draft.approve).waitFor();
    await captureTranslation('thread-draft');
    await app.getRow('Lucía Fernández').click();
    await app.getText(`${readTexts(language, 'tasks').title} 1`).waitFor();
    await captureTranslation('profile');
    await backButton.click();
    await backButton.click();

    await openTab('review');
    await app.getButton(readTexts(language, 'thread').draft.approve).waitFor();
    await captureTranslation('review');
    const { readiness } = readTexts(language, 'review');
    await app.getButton(new RegExp(readiness.sample_other.replace('{{count}}', '\\d+'))).click();
    await app.getText(readiness.entries).waitFor();
    await captureTranslation('readiness');
    await backButton.click();

    await openTab('tasks');
    await app.getRow('Send the planter quote').waitFor();
    await captureTranslation('tasks');
    await app.getRow('Send the planter quote').click();
    await captureTranslation('task-editor');
    await backButton.click();

    await openTab('leads');
    await app.getRow('Café Nube').waitFor();
    await captureTranslation('leads');
    await app.getRow('Café Nube').click();
    await captureTranslation('lead');
  });
}
