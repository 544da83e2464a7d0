import type { AppPage } from './AppPage';

export const SEARCH_LABEL = 'Search name, phone or message';

export async function searchInbox(app: AppPage, query: string) {
  await app.getButton(SEARCH_LABEL).click();
  await app.getField(SEARCH_LABEL).fill(query);
}
