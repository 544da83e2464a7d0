import type { Customer } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fetchFrequentTags, updateCustomer } from '../api/customers';
import { MAX_NAME_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../rules/limits';
import { validateOptionalEmail, validateText } from '../session/formFields';
import { FormLayout } from '../session/FormLayout';
import { useSession } from '../session/sessionContext';
import { useLiveSummary } from '../session/useLiveSummary';
import { mergeRows } from '../state/store';
import { Chip } from '../ui/Chip';
import { ChipGrid, FieldGroup } from '../ui/FieldGroup';
import { FormTextField } from '../ui/FormTextField';
import { CONTACT_INPUTS } from './contactInputs';
import { appendTag, suggestTags } from './tags';

interface CustomerValues {
  name: string;
  email: string;
  tags: string[];
  newTag: string;
}

export function CustomerForm({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const form = useForm<CustomerValues>({
    defaultValues: {
      name: customer.name,
      email: customer.email ?? '',
      tags: customer.tags,
      newTag: '',
    },
  });

  async function saveCustomer(
    values: CustomerValues,
    { newTag, ...changes }: Partial<CustomerValues>
  ): Promise<void> {
    const tags = newTag ? appendTag(values.tags, newTag) : changes.tags;
    mergeRows(store, 'customers', [await updateCustomer(api, customer.id, { ...changes, tags })]);
  }

  return (
    <FormLayout title={t('customers.edit')} form={form} onSave={saveCustomer}>
      <FormTextField
        {...CONTACT_INPUTS.name}
        control={form.control}
        name="name"
        label={t('customers.fields.name')}
        rules={{ validate: name => validateText(name, { maxLength: MAX_NAME_LENGTH }, t) }}
      />
      <FormTextField
        {...CONTACT_INPUTS.email}
        control={form.control}
        name="email"
        label={t('customers.fields.email')}
        rules={{ validate: email => validateOptionalEmail(email, t) }}
      />
      <TagFields form={form} />
    </FormLayout>
  );
}

function TagFields({ form }: { form: UseFormReturn<CustomerValues> }): ReactNode {
  const { t } = useTranslation();
  const [tags, newTag] = useWatch({ control: form.control, name: ['tags', 'newTag'] });
  const frequentTags = useLiveSummary('customers', fetchFrequentTags)?.tags ?? [];
  const suggestions = suggestTags(frequentTags, tags, newTag);
  const isNewTagDistinct = appendTag(tags, newTag) !== tags;
  const offeredTags = isNewTagDistinct ? appendTag(suggestions, newTag) : suggestions;

  function setTags(newTags: string[]): void {
    form.setValue('tags', newTags, { shouldDirty: true });
  }

  function validateTag(text: string): string | undefined {
    return appendTag(tags, text).length > MAX_TAG_COUNT
      ? t('customers.tags.tooMany', { limit: MAX_TAG_COUNT })
      : validateText(text, { maxLength: MAX_TAG_LENGTH }, t);
  }

  function addTag(text: string): void {
    const message = validateTag(text);
    if (message) {
      form.setError('newTag', { message });
    } else {
      form.resetField('newTag');
      setTags(appendTag(tags, text));
    }
  }

  return (
    <>
      {tags.length > 0 && (
        <FieldGroup label={t('customers.tags.label')}>
          <ChipGrid>
            {tags.map(tag => (
              <Chip
                key={tag}
                label={tag}
                trailingIcon="close"
                accessibilityLabel={t('customers.tags.remove', { tag })}
                onPress={() => setTags(tags.filter(item => item !== tag))}
              />
            ))}
          </ChipGrid>
        </FieldGroup>
      )}
      <FormTextField
        control={form.control}
        name="newTag"
        label={t('customers.tags.new')}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        rules={{ validate: validateTag }}
        onSubmitEditing={() => addTag(newTag)}
      />
      {offeredTags.length > 0 && (
        <FieldGroup label={t('customers.tags.suggestions')}>
          <ChipGrid>
            {offeredTags.map(tag => (
              <Chip
                key={tag}
                label={tag}
                trailingIcon="plus"
                accessibilityLabel={t('customers.tags.add', { tag })}
                onPress={() => addTag(tag)}
              />
            ))}
          </ChipGrid>
        </FieldGroup>
      )}
    </>
  );
}
