import type { Customer } from '@baton/contracts';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateCustomer } from '../api/customers';
import { MAX_NAME_LENGTH } from '../rules/limits';
import { validateOptionalEmail, validateText } from '../session/formFields';
import { FormLayout } from '../session/FormLayout';
import { useSession } from '../session/sessionContext';
import { mergeRows } from '../state/store';
import { FormTextField } from '../ui/FormTextField';
import { CONTACT_INPUTS } from './contactInputs';
import { buildCustomerValues, type CustomerValues } from './customerValues';
import { TagFields } from './TagFields';
import { appendTag, diffTags } from './tags';

export function CustomerForm({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  // A colleague's edit updates `customer`, and must not count as this member's change.
  const [initialValues] = useState(() => buildCustomerValues(customer));
  const form = useForm({ defaultValues: initialValues });

  async function saveCustomer(
    { tags, newTag }: CustomerValues,
    { name, email }: Partial<CustomerValues>
  ): Promise<void> {
    const tagChanges = diffTags(initialValues.tags, appendTag(tags, newTag));
    const row = await updateCustomer(api, customer.id, { name, email, ...tagChanges });
    mergeRows(store, 'customers', [row]);
  }

  return (
    <FormLayout title={t('customers.edit')} form={form} onSave={saveCustomer}>
      <FormTextField
        {...CONTACT_INPUTS.name}
        control={form.control}
        name="name"
        label={t('customers.fields.name')}
        rules={{ validate: name => validateText(name, { maxLength: MAX_NAME_LENGTH }, t) }}
        onNext={() => form.setFocus('email')}
      />
      <FormTextField
        {...CONTACT_INPUTS.email}
        control={form.control}
        name="email"
        label={t('customers.fields.email')}
        rules={{ validate: email => validateOptionalEmail(email, t) }}
        onNext={() => form.setFocus('newTag')}
      />
      <TagFields form={form} />
    </FormLayout>
  );
}
