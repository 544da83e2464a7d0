import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../account/PasswordField';
import { describeError } from '../api/describeError';
import { confirmPassword } from '../api/sessions';
import { useAccount, useAccountState } from '../session/accountContext';
import { Button } from '../ui/Button';

export function PasswordUnlockForm(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const token = useAccountState(state => state.credentials?.token);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(async ({ password }) => {
    try {
      await confirmPassword(account.createClient(token), password);
      account.lock.recordVerification();
    } catch (error) {
      setError('password', { message: describeError(error, t) });
    }
  });

  return (
    <>
      <PasswordField control={control} name="password" onSubmitEditing={() => void submitForm()} />
      <Button
        label={t('lock.unlock')}
        isBusy={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
