import type { AppPage } from './AppPage';

/** Signs in to the seeded plant shop, which captures share and therefore must not change. */
export async function openSampleOrganization(app: AppPage) {
  // Opening a thread would otherwise clear its unread count.
  await app.page.route('**/conversations/*/read', route =>
    route.fulfill({ status: 409, json: {} })
  );
  await app.signIn('ana@example.com');
  await app.getRow('Casa Verde Plants').click();
  await app.getButton('Filter conversations').waitFor();
}
