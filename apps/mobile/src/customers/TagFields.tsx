import type { ReactNode } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fetchFrequentTags } from '../api/customers';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../rules/limits';
import { validateText } from '../session/formFields';
import { useLiveSummary } from '../session/useLiveSummary';
import { Chip } from '../ui/Chip';
import { ChipGrid, FieldGroup } from '../ui/FieldGroup';
import { FormTextField } from '../ui/FormTextField';
import type { CustomerValues } from './customerValues';
import { appendTag, suggestTags } from './tags';

export function TagFields({ form }: { form: UseFormReturn<CustomerValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  const { value: tags, onChange: setTags } = field;
  const newTag = useWatch({ control: form.control, name: 'newTag' });
  const frequentTags = useLiveSummary('customers', fetchFrequentTags)?.tags ?? [];
  const suggestions = suggestTags(frequentTags, tags, newTag);
  const isNewTagDistinct = appendTag(tags, newTag) !== tags;
  const offeredTags = isNewTagDistinct ? appendTag(suggestions, newTag) : suggestions;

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
        <FieldGroup label={t('customers.tags.label')} error={fieldState.error?.message}>
          <ChipGrid>
            {tags.map(tag => (
              <Chip
                key={tag}
                label={tag}
                isTinted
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
