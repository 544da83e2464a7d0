import type { Customer } from '@baton/contracts';

import { matchesPattern } from './textMatching';

export type Contact = Pick<Customer, 'name' | 'phone'> & Partial<Pick<Customer, 'email' | 'wa_id'>>;

/** In Brazil and Mexico, `wa_id` spells a number differently from the dialled `phone`. */
export function matchesContact({ name, phone, email, wa_id }: Contact, pattern: string): boolean {
  return matchesPattern([name, phone, email, wa_id].join(' | '), pattern);
}
