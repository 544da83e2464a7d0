import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { listAnnouncements } from './support/announcements';
import { buildColleague, buildDraft } from './support/builders';
import { HttpFailure } from './support/FakeServer';
import { applyChange, fillField, pressButton, pressElement, renderApp } from './support/renderApp';
import {
  buildReviewItem,
  createReviewEnvironment,
  renderReview,
  saveDraft,
  saveReviewItem,
  waitForTapGuard,
} from './support/review';

let environment, server;

beforeEach(async () => {
  environment = await createReviewEnvironment();
  server = environment.server;
});

function listReviews({ draft }, action: string) {
  return server.listRequests(`POST /drafts/${draft.id}/${action}`).map(request => request.body);
}

describe('with two drafts', () => {
  let firstItem, secondItem;

  beforeEach(async () => {
    secondItem = saveReviewItem(server, 'Tom', 3);
    firstItem = saveReviewItem(server, 'Marta', 125);
    await renderReview(environment);
  });

  async function replaceFirstDraft() {
    const draft = buildDraft({ conversation_id: firstItem.conversation.id, body: 'Newer answer' });
    await applyChange(() => {
      server.saveRow('drafts', { ...firstItem.draft, state: 'expired' });
      saveDraft(server, draft);
    });
    return { draft };
  }

  it('starts with the longest wait, its messages and its sources', () => {
    for (const text of ['1 of 2', 'Waiting 2 h', 'Question from Marta', 'Delivery zones']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    [844, 'Last 100 drafts'],
    [640, 'Answer for Marta'],
  ])('in a window %i points high, starts with "%s"', async (height, expectedText) => {
    const window = { width: 320, height, scale: 2, fontScale: 1 };

    await applyChange(() => Dimensions.set({ window, screen: window }));

    expect(screen.getAllByText(/Last 100 drafts|Answer for/)[0]).toHaveTextContent(expectedText);
  });

  it('empties the queue with one tap a draft', async () => {
    await pressButton('Approve');
    await waitForTapGuard();
    await pressButton('Approve');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('names the next customer to a screen reader', async () => {
    await pressButton('Approve');

    expect(listAnnouncements().at(-1)).toBe('Draft for Tom');
  });

  it('does not approve the next draft on a double tap', async () => {
    await pressButton('Approve');
    await pressButton('Approve');

    expect(screen.getByText('Answer for Tom')).toBeOnTheScreen();
    expect(listReviews(secondItem, 'approve')).toEqual([]);
  });

  it('keeps the draft on screen when a longer wait joins the queue', async () => {
    await applyChange(() => saveReviewItem(server, 'Priya', 600));

    expect(screen.getByText('Answer for Marta')).toBeOnTheScreen();
  });

  it('waits for a tap after a colleague reviews the draft on screen', async () => {
    await applyChange(() => {
      const { id } = server.saveRow('members', buildColleague());
      server.saveRow('drafts', { ...firstItem.draft, state: 'approved', reviewed_by: id });
    });
    expect(screen.getByText('Dan Kim already reviewed this draft.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();

    await pressButton('Continue');

    expect(screen.getByText('Answer for Tom')).toBeOnTheScreen();
  });

  it('shows a replacement draft only on request', async () => {
    await replaceFirstDraft();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();

    await pressButton('Show the new draft');

    expect(screen.getByText('Newer answer')).toBeOnTheScreen();
  });

  it('sends an edit in progress against the replacement draft', async () => {
    await pressButton('Edit then send');
    await fillField('Edited reply', 'My own words');
    const replacement = await replaceFirstDraft();

    await pressButton('Send');

    expect(listReviews(replacement, 'edit')).toEqual([{ body: 'My own words' }]);
    expect(screen.getByText('Answer for Tom')).toBeOnTheScreen();
  });

  it('keeps an edit on screen when its draft expires', async () => {
    await pressButton('Edit then send');
    await fillField('Edited reply', 'My own words');

    await applyChange(() => server.saveRow('drafts', { ...firstItem.draft, state: 'expired' }));

    expect(screen.getByLabelText('Edited reply')).toHaveDisplayValue('My own words');
  });

  it('returns to a skipped draft after the last one', async () => {
    await pressButton('Skip for now');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();

    await pressButton('Skip for now');

    expect(screen.getByText('Answer for Marta')).toBeOnTheScreen();
  });

  it('rejects with one tap', async () => {
    await pressButton('Reject');

    expect(listReviews(firstItem, 'reject')).toEqual([{}]);
  });

  it('rejects with a reason', async () => {
    await pressButton('Reject with a reason');
    await pressButton('Out of date');

    expect(listReviews(firstItem, 'reject')).toEqual([{ reason: 'outdated' }]);
    expect(screen.getByText('Answer for Tom')).toBeOnTheScreen();
  });

  it('stays on a draft whose approval failed', async () => {
    server.failure = new HttpFailure(429, { code: 'throttled' });

    await pressButton('Approve');

    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByText('Answer for Marta')).toBeOnTheScreen();
  });

  it('disables approval offline', async () => {
    await applyChange(() => environment.device.network.setHasNetwork(false));

    expect(screen.getByText('Reviewing needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('advances after an approval in the opened thread', async () => {
    await pressButton('Open thread');
    await waitForTapGuard();
    await pressButton('Approve');
    await pressButton('Back');

    expect(screen.getByText('Answer for Tom')).toBeOnTheScreen();
  });
});

it('shows the count on the tab', async () => {
  server.setRoute('GET /review-queue/count', () => ({ count: 3 }));

  await renderApp(environment);

  expect(screen.getByLabelText('Review, 3 drafts')).toBeOnTheScreen();
});

it('starts with the longest wait when only a newer draft is cached', async () => {
  const results = [buildReviewItem('Marta', 125)];
  server.setRoute('GET /review-queue', () => ({ results, next: null }));
  await renderApp(environment);
  await applyChange(() => results.push(saveReviewItem(server, 'Tom', 3)));

  await pressElement(screen.getByText('Review'));

  expect(screen.getByText('Answer for Marta')).toBeOnTheScreen();
});

it("omits a colleague's draft from an agent's queue", async () => {
  saveReviewItem(server, 'Marta', 5, { assignee_id: 'colleague' });

  await renderReview(environment);

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

it('offers a template instead of an approval once the reply window has closed', async () => {
  const fields = { channel_kind: 'whatsapp', reply_window_expires_at: '2020-01-01T00:00:00Z' };
  saveReviewItem(server, 'Marta', 1500, fields);

  await renderReview(environment);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /template/ })).toBeEnabled();
});

it('fetches the draft of a conversation that a colleague releases', async () => {
  const { conversation, draft } = buildReviewItem('Marta', 5);
  server.setRoute('GET /drafts', () => ({ results: [draft], next: null }));
  await renderReview(environment);

  await applyChange(() => server.saveRow('conversations', conversation));

  expect(screen.getByText('Answer for Marta')).toBeOnTheScreen();
});

it('loads the next page before the last loaded draft', async () => {
  const items = [buildReviewItem('Marta', 5), buildReviewItem('Tom', 3)];
  server.setRoute('GET /review-queue', ({ params }) =>
    params.cursor ? { results: [items[1]], next: null } : { results: [items[0]], next: '?cursor=2' }
  );

  await renderReview(environment);

  expect(screen.getByText('Question from Marta')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('loads the queue on Retry after a failure', async () => {
  const handler = jest.fn(() => ({ results: [], next: null }));
  server.setRoute('GET /review-queue', handler.mockRejectedValueOnce(new HttpFailure(400)));
  await renderReview(environment);

  await pressButton('Retry');

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});
