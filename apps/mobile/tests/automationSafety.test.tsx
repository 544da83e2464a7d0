import { screen } from '@testing-library/react-native';

import { buildRecord, ORG_ID } from './support/builders';
import { applyChange, pressElement, renderThread } from './support/renderApp';
import { createReviewEnvironment, renderReview, SUMMARY } from './support/review';

const SETTINGS = { ...buildRecord(), id: ORG_ID, is_automation_paused: false };
const ENTRY_COUNTS = { approved: 30, edited: 1, rejected: 0, total: 31 };
const READINESS = {
  recent: SUMMARY,
  days: [{ date: '2027-01-09', ...ENTRY_COUNTS }],
  entries: [{ entry_id: 'entry', title: 'Opening hours', verdict: 'ready', ...ENTRY_COUNTS }],
  rejection_reasons: [{ reason: null, count: 5 }],
  unanswered_questions: [{ question: 'Do you sell gift cards?', conversation_count: 4 }],
  calibration: { threshold: 0.6, confident_count: 60, confident_approved_count: 58 },
};

async function renderReadiness(role = 'agent') {
  const environment = await createReviewEnvironment(role);
  environment.server.setRoute('GET /assistant/settings', () => SETTINGS);
  environment.server.setRoute('GET /assistant/readiness', () => READINESS);
  await renderReview(environment);
  await pressElement(screen.getByText('82 approved · 13 edited · 5 rejected'));
  return environment;
}

it.each([
  ['the lower bound, rounded down', /at least 74% of drafts/],
  ['the counts of an entry', '30 approved · 1 edited · 0 rejected'],
  ['an unanswered question', 'Do you sell gift cards?'],
  ['the calibration sample', /approved 58 of 60 such drafts/],
])('reports %s', async (_, text) => {
  await renderReadiness();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('lets a supervisor pause automation', async () => {
  const { server } = await renderReadiness('supervisor');
  const pausedSettings = { ...SETTINGS, revision: 2, is_automation_paused: true };
  server.setRoute('POST /assistant/pause', () => pausedSettings);

  await pressElement(screen.getByRole('switch', { name: /Pause automation/ }));

  expect(screen.getByText('Automation paused')).toBeOnTheScreen();
});

it('hides the pause switch from an agent', async () => {
  await renderReadiness();

  expect(screen.queryByText('Pause automation')).toBeNull();
});

it('updates the mode banner when a colleague pauses automation', async () => {
  const environment = await createReviewEnvironment();
  await renderThread(environment, { mode: 'automation' });

  await applyChange(() =>
    environment.server.saveRow('assistant_settings', { ...SETTINGS, is_automation_paused: true })
  );

  expect(screen.getByText('Every reply waits for review')).toBeOnTheScreen();
  expect(screen.queryByText('The AI replies on its own')).toBeNull();
});
