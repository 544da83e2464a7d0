import { fontSize } from '@baton/design';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeError } from '../api/describeError';
import { getErrorCode } from '../api/errors';
import { requestSignInCode, verifySignInCode } from '../api/sessions';
import { useDevice } from '../native/device';
import { useAccount } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { showToast } from '../ui/toast';
import { BackButton } from './BackButton';
import { SignInLayout } from './SignInLayout';

const CODE_LENGTH = 6;

interface CodeFormProps {
  email: string;
  onBack: () => void;
}

export function CodeForm({ email, onBack }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(async ({ code }) => {
    try {
      const request = { email, code: extractDigits(code), device_name: device.name };
      await account.signIn(await verifySignInCode(account.createClient(), request));
    } catch (error) {
      const isIncorrect = getErrorCode(error) === 'invalid_credentials';
      setError('code', {
        message: isIncorrect ? t('account.code.incorrect') : describeError(error, t),
      });
    }
  });

  const resend = useAction(async () => {
    await requestSignInCode(account.createClient(), email);
    reset();
    showToast(t('account.code.resent'));
  });

  return (
    <SignInLayout title={t('account.code.title')} subtitle={t('account.code.subtitle', { email })}>
      <FormTextField
        control={control}
        name="code"
        rules={{
          validate: code => extractDigits(code).length === CODE_LENGTH || t('account.code.invalid'),
        }}
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        style={styles.code}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('account.signIn.submit')}
        isBusy={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      <Button
        variant="secondary"
        label={t('account.code.resend')}
        isBusy={resend.isBusy}
        onPress={resend.run}
      />
      <BackButton label={t('account.code.changeEmail')} onPress={onBack} />
    </SignInLayout>
  );
}

/** A pasted code may include spaces. */
function extractDigits(code: string): string {
  return code.replace(/\D/g, '');
}

const styles = StyleSheet.create({
  code: { fontSize: fontSize.heading, fontWeight: '700', letterSpacing: 6 },
});
