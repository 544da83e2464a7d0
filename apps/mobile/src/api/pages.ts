import { type ApiClient, getJson } from './client';

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** Takes only the cursor from `next`, so that the token never goes to another address. */
export async function fetchPage<Row>(
  api: ApiClient,
  path: string,
  query: object,
  cursor: string | null
): Promise<Page<Row>> {
  const page = await getJson<{ results: Row[]; next: string | null }>(api, path, {
    ...query,
    cursor,
  });
  const encodedCursor = page.next?.match(/[?&]cursor=([^&]+)/)?.[1];
  return {
    rows: page.results,
    nextCursor: encodedCursor ? decodeURIComponent(encodedCursor) : null,
  };
}

export async function fetchAllRows<Row>(
  api: ApiClient,
  path: string,
  query: object = {},
  cursor: string | null = null
): Promise<Row[]> {
  const { rows, nextCursor } = await fetchPage<Row>(
    api,
    path,
    { ...query, page_size: 100 },
    cursor
  );
  return nextCursor ? [...rows, ...(await fetchAllRows<Row>(api, path, query, nextCursor))] : rows;
}
