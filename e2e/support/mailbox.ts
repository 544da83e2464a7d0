import { expect } from '@playwright/test';

import { requestJson } from './requestJson';
import { getUrl } from './stack';

/** Waits for an e-mail to `address` whose text matches `pattern`, and returns the first group. */
export async function readEmailValue(address: string, pattern: RegExp): Promise<string> {
  async function findValue() {
    const emails: { text: string }[] = await requestJson(
      'GET',
      getUrl('standIn', `/emails?to=${address}`)
    );
    return emails.map(email => email.text.match(pattern)?.[1]).find(Boolean);
  }
  await expect.poll(findValue).toBeDefined();
  return (await findValue())!;
}

export function readSignInCode(address: string): Promise<string> {
  return readEmailValue(address, /code is (\d{6})/);
}
