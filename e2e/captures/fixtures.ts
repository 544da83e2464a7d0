import { test as baseTest } from '../support/fixtures';

interface Fixtures {
  /** Starts the visitor's conversation in `mode`, opens it as `role`, and returns its id. */
  openVisitorThread: (
    mode: 'training' | 'automation' | 'human',
    role?: 'agent' | 'supervisor'
  ) => Promise<string>;
}

export const test = baseTest.extend<Fixtures>({
  openVisitorThread: ({ app, organization, visitor, startConversation }, use) =>
    use(async (mode, role = 'agent') => {
      const id = await startConversation(mode);
      await app.signIn(organization.emails[role]);
      await app.openThread(visitor.name);
      return id;
    }),
});
