import { screen } from '@testing-library/react-native';

import { buildDraft, buildRecord } from './support/builders';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  pressElement,
  renderThread,
} from './support/renderApp';
import {
  createReviewEnvironment,
  renderReview,
  saveDraft,
  saveReviewItem,
  waitForTapGuard,
} from './support/review';

const ENTRY_TEXT = { title: 'Gift cards', answer: 'Gift cards start at $200.' };

let server;

function listBodies(path: string) {
  return server.listRequests(`POST ${path}`).map(request => request.body);
}

async function sendEdit() {
  await waitForTapGuard();
  await pressButton('Edit then send');
  await fillField('Edited reply', `Hi Lucia! ${ENTRY_TEXT.answer}`);
  await pressButton('Send');
}

describe('after an edit', () => {
  async function renderSentEdit(role = 'agent') {
    const environment = await createReviewEnvironment(role);
    server = environment.server;
    server.setRoute('POST /knowledge-proposals', () => ({ id: 'proposal', state: 'pending' }));
    server.setRoute('POST /knowledge-proposals/proposal/accept', () => ({}));
    const { draft } = saveReviewItem(server, 'Lucía Fernández', 5);
    saveReviewItem(server, 'Tom', 3);
    await renderReview(environment);
    await sendEdit();
    return draft;
  }

  async function fillAnswerForm() {
    await pressButton('Remember this answer');
    await fillField('Answer', ENTRY_TEXT.answer);
    await fillField('Topic', ENTRY_TEXT.title);
  }

  it('proposes the reworded answer', async () => {
    const draft = await renderSentEdit();
    await fillAnswerForm();

    await pressButton('Send to a supervisor');

    expect(listBodies('/knowledge-proposals')).toEqual([{ draft_id: draft.id, ...ENTRY_TEXT }]);
    expect(listBodies('/knowledge-proposals/proposal/accept')).toEqual([]);
  });

  it("accepts a supervisor's own answer at once", async () => {
    await renderSentEdit('supervisor');
    await fillAnswerForm();

    await pressButton('Add to the AI’s answers');

    expect(listBodies('/knowledge-proposals/proposal/accept')).toEqual([ENTRY_TEXT]);
  });

  it("warns while the answer contains the customer's name", async () => {
    await renderSentEdit();
    await pressButton('Remember this answer');
    expect(screen.getByText('This still mentions Lucía.')).toBeOnTheScreen();

    await fillField('Answer', ENTRY_TEXT.answer);

    expect(screen.queryByText(/still mentions/)).toBeNull();
  });

  it('records the entry that the member finds', async () => {
    const draft = await renderSentEdit();
    const results = [
      { id: 'hours', title: 'Opening hours', answer: 'From 9:00.' },
      { id: 'gifts', ...ENTRY_TEXT },
    ];
    server.setRoute('GET /knowledge-entries', () => ({ results, next: null }));
    server.setRoute('POST /learned-examples', () => ({}));
    await pressButton('Pick an entry');
    await fillField('Search entries', 'gift');
    expect(screen.queryByText('Opening hours')).toBeNull();

    await pressElement(screen.getByText('Gift cards'));

    expect(listBodies('/learned-examples')).toEqual([{ draft_id: draft.id, entry_id: 'gifts' }]);
  });

  it('removes the prompt at the next review', async () => {
    await renderSentEdit();
    await waitForTapGuard();

    await pressButton('Approve');

    expect(screen.queryByText('Remember this answer')).toBeNull();
  });

  it('shows the prompt in the thread', async () => {
    const environment = await createReviewEnvironment();
    const { id } = await renderThread(environment);
    await applyChange(() => saveDraft(environment.server, buildDraft({ conversation_id: id })));

    await sendEdit();

    expect(screen.getByText('Teach the AI your reply to Lucía')).toBeOnTheScreen();
  });
});

describe('with a pending proposal', () => {
  let path, results;

  beforeEach(async () => {
    const environment = await createReviewEnvironment('supervisor');
    server = environment.server;
    results = [{ ...buildRecord(), ...ENTRY_TEXT, question: 'Any vouchers?', proposed_by: 'dan' }];
    path = `/knowledge-proposals/${results[0].id}`;
    server.setRoute('GET /knowledge-proposals', () => ({ results: [...results], next: null }));
    server.setRoute(`POST ${path}/accept`, () => results.pop());
    server.setRoute(`POST ${path}/dismiss`, () => results.pop());
    await renderReview(environment);
    await pressButton(/Proposals/);
    await waitForTapGuard();
  });

  it('accepts it as written', async () => {
    await pressButton('Accept');

    expect(listBodies(`${path}/accept`)).toEqual([{}]);
    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  it('accepts a rewrite', async () => {
    await pressButton('Rewrite');
    await fillField('Answer', 'From $250.');
    await pressButton('Add to the AI’s answers');

    expect(listBodies(`${path}/accept`)).toEqual([{ title: 'Gift cards', answer: 'From $250.' }]);
    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  it('dismisses it after a confirmation', async () => {
    await pressButton('Dismiss');
    expect(listBodies(`${path}/dismiss`)).toHaveLength(0);

    await pressButton('Dismiss');

    expect(listBodies(`${path}/dismiss`)).toHaveLength(1);
  });

  it('names the colleague who decided first', async () => {
    server.setRoute(`POST ${path}/accept`, () => {
      throw new HttpFailure(409, { code: 'proposal_conflict', member_name: 'Dan Kim' });
    });

    await pressButton('Accept');

    expect(screen.getByText('Dan Kim already decided on this answer.')).toBeOnTheScreen();
  });
});
