import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { createMemberApi, type MemberApi } from './memberApi';
import { allocateOrganization, type TestOrganization } from './organizations';
import { createVisitor, type Visitor } from './visitor';

export const DELIVERY_ENTRY = {
  title: 'Delivery zones',
  answer: 'Yes, we deliver on Saturdays between 10:00 and 14:00.',
  questions: ['Can you deliver on Saturday?'],
};

interface Fixtures {
  app: AppPage;
  organization: TestOrganization;
  supervisorApi: MemberApi;
  visitor: Visitor;
  /** Starts the visitor's conversation in `mode`, and returns its id. */
  startConversation: (mode: 'training' | 'automation' | 'human') => Promise<string>;
}

export const test = baseTest.extend<Fixtures>({
  async app({ page }, use) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(new AppPage(page));
    expect(uncaughtErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  organization: async ({}, use) => use(await allocateOrganization()),
  supervisorApi: async ({ organization }, use) =>
    use(await createMemberApi(organization, 'supervisor')),
  visitor: ({ organization }, use) => use(createVisitor(organization.widget_key, 'Sofía Herrera')),
  startConversation: ({ supervisorApi, visitor }, use) =>
    use(async mode => {
      await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
      await visitor.sendMessage(DELIVERY_ENTRY.questions[0]);
      const [{ id }] = await supervisorApi.listRows('/conversations');
      await supervisorApi.post(`/conversations/${id}/mode`, { mode });
      return id;
    }),
});
