import { spacing } from '@baton/design';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../api/describeError';
import { getErrorCode } from '../api/errors';
import { requestSignInCode, verifyPassword } from '../api/sessions';
import { useDevice } from '../native/device';
import { EMAIL_PATTERN } from '../rules/limits';
import { formatServerUrl } from '../rules/serverUrl';
import { useAccount, useAccountState, usePreference } from '../session/accountContext';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PasswordField } from './PasswordField';
import { SignInLayout } from './SignInLayout';

interface CredentialsFormProps {
  initialEmail: string;
  onCodeRequested: (email: string) => void;
  onChangeServer: (email: string) => void;
}

export function CredentialsForm({
  initialEmail,
  onCodeRequested,
  onChangeServer,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const hasSessionEnded = useAccountState(state => state.lostAccess === 'token');
  const [usesPassword, setUsesPassword] = useState(false);
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm({
    defaultValues: { email: initialEmail, password: '' },
    shouldUnregister: true,
  });

  const submitForm = handleSubmit(async ({ email, password }) => {
    try {
      if (usesPassword) {
        const request = { email, password, device_name: device.name };
        const credentials = await verifyPassword(account.createClient(), request);
        account.lock.recordVerification();
        await account.signIn(credentials);
      } else {
        await requestSignInCode(account.createClient(), email);
        onCodeRequested(email.trim());
      }
    } catch (error) {
      const isIncorrect = getErrorCode(error) === 'invalid_credentials';
      const message = isIncorrect ? t('account.signIn.passwordIncorrect') : describeError(error, t);
      setError(usesPassword ? 'password' : 'email', { message });
    }
  });

  return (
    <SignInLayout
      title={t('account.signIn.title')}
      subtitle={t('account.signIn.subtitle')}
      footer={<ServerAddress onChange={() => onChangeServer(getValues('email'))} />}
    >
      {hasSessionEnded && <Notice text={t('account.signIn.sessionEnded')} />}
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: email => EMAIL_PATTERN.test(email) || t('account.signIn.emailInvalid') }}
        label={t('account.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
        onNext={usesPassword ? () => setFocus('password') : undefined}
      />
      {usesPassword && (
        <PasswordField
          control={control}
          name="password"
          autoFocus={getValues('email') !== ''}
          onSubmitEditing={() => void submitForm()}
        />
      )}
      <Button
        label={t(usesPassword ? 'account.signIn.submit' : 'account.signIn.requestCode')}
        isBusy={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      <Button
        variant="secondary"
        label={t(usesPassword ? 'account.signIn.useCode' : 'account.signIn.usePassword')}
        onPress={() => setUsesPassword(!usesPassword)}
      />
    </SignInLayout>
  );
}

function ServerAddress({ onChange }: { onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  const serverUrl = usePreference('serverUrl');
  return (
    <View style={styles.server}>
      <Icon name="server-outline" size={16} color="textSubtle" />
      <Text variant="detail" color="textSubtle" style={styles.address}>
        {formatServerUrl(serverUrl)}
      </Text>
      <Button
        variant="link"
        label={t('account.server.change')}
        accessibilityLabel={t('account.server.changeLabel')}
        onPress={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  server: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center' },
  address: { flexShrink: 1, marginLeft: spacing.sm },
});
