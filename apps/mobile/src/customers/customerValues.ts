import type { Customer } from '@baton/contracts';

export interface CustomerValues {
  name: string;
  email: string;
  tags: string[];
  /** The text of the "Add a tag" field, which a save also adds. */
  newTag: string;
}

export function buildCustomerValues({ name, email, tags }: Customer): CustomerValues {
  return { name, email: email ?? '', tags, newTag: '' };
}
