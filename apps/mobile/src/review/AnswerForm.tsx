import type { ProposalTextRequest } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_ENTRY_TITLE_LENGTH, MAX_MESSAGE_LENGTH } from '../rules/limits';
import { findNameMention } from '../rules/nameMention';
import { validateText } from '../session/formFields';
import { FormLayout } from '../session/FormLayout';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

interface AnswerFormProps {
  title: string;
  saveLabel: string;
  defaultValues: Required<ProposalTextRequest>;
  /** The form warns while its text contains a part of this name. */
  customerName?: string;
  onSave: (text: ProposalTextRequest) => Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Edits the text of a future knowledge entry. */
export function AnswerForm({
  defaultValues,
  customerName = '',
  children,
  ...layoutProps
}: AnswerFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const texts = useWatch({ control: form.control, name: ['title', 'answer'] });
  const name = findNameMention(texts.join(' '), customerName);
  const answerLimits = { maxLength: MAX_MESSAGE_LENGTH, blankMessage: t('review.answer.blank') };
  const titleLimits = {
    maxLength: MAX_ENTRY_TITLE_LENGTH,
    blankMessage: t('review.answer.blankTitle'),
  };

  return (
    <Screen>
      <FormLayout {...layoutProps} form={form}>
        {children}
        <Notice tone="neutral" icon="shield-account-outline" text={t('review.answer.privacy')} />
        <FormTextField
          multiline
          control={form.control}
          name="answer"
          label={t('review.answer.label')}
          rules={{ validate: text => validateText(text, answerLimits, t) }}
          style={styles.answer}
        />
        {name && <Notice text={t('review.answer.mentionsCustomer', { name })} />}
        <FormTextField
          control={form.control}
          name="title"
          label={t('review.answer.titleLabel')}
          placeholder={t('review.answer.titlePlaceholder')}
          rules={{ validate: text => validateText(text, titleLimits, t) }}
        />
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { minHeight: 160, textAlignVertical: 'top' },
});
