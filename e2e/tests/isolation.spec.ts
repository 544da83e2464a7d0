import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { getUrl } from '../support/stack';

test("a query through the stand-in finds only the member's own customers", async ({
  page,
  organization,
  supervisorApi,
  visitor,
}) => {
  await visitor.sendMessage('Hello');
  const [customer] = await supervisorApi.listRows('/customers');
  await page.goto(getUrl('standIn'));
  const panel = page.getByRole('region', { name: 'Query as a member' });
  await panel.getByLabel('Path').fill(`/customers/${customer.id}`);

  async function runQuery(email: string) {
    await panel.getByLabel("Member's e-mail").fill(email);
    await panel.getByRole('button', { name: 'Run query' }).click();
  }

  await runQuery(organization.emails.agent);
  await expect(panel.getByRole('status')).toContainText(visitor.name);

  await runQuery('dan@example.com');
  await expect(panel.getByRole('status')).toContainText('HTTP 404');
  await expect(panel.getByRole('status')).not.toContainText(visitor.name);
});
