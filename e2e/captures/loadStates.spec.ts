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
    respond: route => route.fulfill({ status: 404, json: {} }),
    getIndicator: app => app.getText('Not found'),
  },
  unreachable: {
    respond: route => route.abort(),
    getIndicator: app => app.getText(/offline/i).first(),
  },
};

for (const [screenName, { requestPath, open, excludedState }] of Object.entries(SCREENS)) {
  const states = Object.entries(STATES).filter(([name]) => name !== excludedState);
  for (const [stateName, { respond, getIndicator }] of states) {
    test(`${screenName} ${stateName}`, async ({ app, page }) => {
      await page.route(url => requestPath.test(url.pathname), respond);
      await openSampleOrganization(app);
      await open(app);
      await getIndicator(app).waitFor();
      await captureScreen(page, `${screenName}-${stateName}`);
    });
  }
}
