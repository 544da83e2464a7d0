import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui/FormTextField';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      rules={{ required: t('account.signIn.passwordRequired') }}
      label={t('account.signIn.password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      enterKeyHint="go"
    />
  );
}
