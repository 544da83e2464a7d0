import { type ReactNode, useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>
): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...props}
      rules={{ required: t('account.signIn.passwordRequired') }}
      label={t('account.signIn.password')}
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="subtle"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'account.signIn.hidePassword' : 'account.signIn.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
