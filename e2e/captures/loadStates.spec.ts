import type { Locator, Route } from '@playwright/test';

import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';
import { searchInbox } from '../support/search';

interface LoadedScreen {
  requestPath: RegExp;
  open: (app: AppPage) => Promise<void>;
  /** A key of STATES that this screen does not have. */
  excludedState?: string;
}

interface LoadState {
  respond: (route: Route) => unknown;
  getIndicator: (app: AppPage) => Locator;
}

const SCREENS: Record<string, LoadedScreen> = {
  inbox: { requestPath: /^\/conversations$/, open: app => app.openTab('Inbox') },
  search: {
    requestPath: /^\/search$/,
    open: app => searchInbox(app, 'baobab'),
    excludedState: 'denied',
  },
  review: { requestPath: /^\/review-queue$/, open: app => app.openTab('Review') },
  tasks: { requestPath: /^\/tasks$/, open: app => app.openTab('Tasks') },
  leads: { requestPath: /^\/leads/, open: app => app.openTab('Leads') },
  thread: { requestPath: /^\/messages$/, open: app => app.openThread('Tom Becker') },
  profile: {
    requestPath: /^\/customers\//,
    async open(app) {
      await app.openThread('Tom Becker');
      await app.getRow('Tom Becker').click();
    },
  },
  'customer-picker': {
    requestPath: /^\/customers$/,
    async open(app) {
      await app.openTab('Tasks');
      await app.getButton('New task').click();
      await app.getButton('No customer').click();
    },
    excludedState: 'denied',
  },
  readiness: {
    requestPath: /^\/assistant\/readiness$/,
    async open(app) {
      await app.openTab('Review');
      await app.getButton(/Last \d+ drafts/).click();
    },
  },
};

const STATES: Record<string, LoadState> = {
  loading: {
    respond: () => undefined,
    getIndicator: app => app.page.getByRole('progressbar').first(),
  },
  error: {
    respond: route => route.fulfill({ status: 400, json: {} }),
    getIndicator: app => app.getText('This did not load'),
  },
  denied: {
    respond: route => route.fulfill({ status: 403, json: {} }),
    getIndicator: app => app.getText('Not found'),
  },
  unreachable: {
    respond: route => route.abort(),
    getIndicator: app => app.getText(/You are offline|Reconnect to search/),
  },
};

function interceptRequests(app: AppPage, requestPath: RegExp, respond: LoadState['respond']) {
  return app.page.route(url => requestPath.test(url.pathname), respond);
}

function defineCapture(
  name: string,
  getIndicator: LoadState['getIndicator'],
  open: (app: AppPage) => Promise<void>
) {
  test(name, async ({ app, page }) => {
    await open(app);
    await getIndicator(app).waitFor();
    await captureScreen(page, name);
  });
}

function defineProposalsCapture(stateName: string, { respond, getIndicator }: LoadState) {
  defineCapture(`proposals-${stateName}`, getIndicator, async app => {
    await openSampleOrganization(app);
    await app.openTab('Review');
    // The button appears only after the same request has succeeded.
    await app.getButton(/Proposals/).waitFor();
    await interceptRequests(app, /^\/knowledge-proposals$/, respond);
    await app.getButton(/Proposals/).click();
  });
}

function defineEntryPickerCapture(stateName: string, { respond, getIndicator }: LoadState) {
  const name = `entry-picker-${stateName}`;
  test(name, async ({ app, page, organization, startConversation }) => {
    await startConversation('training');
    await interceptRequests(app, /^\/knowledge-entries$/, respond);
    await app.signIn(organization.emails.agent);
    await app.openTab('Review');
    await app.getButton('Edit then send').click();
    await app.getField('Edited reply').fill('Yes, until noon.');
    await app.getButton('Send').click();
    await app.getButton('Pick an entry').click();
    await getIndicator(app).waitFor();
    await captureScreen(page, name);
  });
}

function buildEmptyState(title: string): LoadState {
  return {
    respond: route => route.fulfill({ json: { results: [], next: null } }),
    getIndicator: app => app.getText(title),
  };
}

for (const [stateName, state] of Object.entries(STATES)) {
  for (const [screenName, { requestPath, open, excludedState }] of Object.entries(SCREENS)) {
    if (stateName !== excludedState) {
      defineCapture(`${screenName}-${stateName}`, state.getIndicator, async app => {
        await interceptRequests(app, requestPath, state.respond);
        await openSampleOrganization(app);
        await open(app);
      });
    }
  }
  defineProposalsCapture(stateName, state);
  defineEntryPickerCapture(stateName, state);
}

defineProposalsCapture('empty', buildEmptyState('Nothing to check'));
defineEntryPickerCapture('empty', buildEmptyState('No entries found'));
