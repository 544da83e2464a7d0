import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { getUrl } from '../support/stack';

let customerPath: string;

test.beforeEach(async ({ supervisorApi, visitor }) => {
  await visitor.sendMessage('Hello');
  const [customer] = await supervisorApi.listRows('/customers');
  customerPath = `/customers/${customer.id}`;
});

/** Returns the element in which the stand-in shows the response. */
async function queryCustomer(page: Page, memberEmail: string) {
  await page.goto(getUrl('standIn'));
  const panel = page.getByRole('region', { name: 'Query as a member' });
  await panel.getByLabel('Path').fill(customerPath);
  await panel.getByLabel("Member's e-mail").fill(memberEmail);
  await panel.getByRole('button', { name: 'Run query' }).click();
  return panel.getByRole('status');
}

test("a member's query finds their own customer", async ({ page, organization, visitor }) => {
  const response = await queryCustomer(page, organization.emails.agent);

  await expect(response).toContainText(visitor.name);
});

test("a member's query does not find another organization's customer", async ({
  page,
  visitor,
}) => {
  const response = await queryCustomer(page, 'dan@example.com');

  await expect(response).toContainText('HTTP 404');
  await expect(response).not.toContainText(visitor.name);
});
