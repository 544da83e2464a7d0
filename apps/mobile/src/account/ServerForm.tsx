import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createApiClient } from '../api/client';
import { isBatonServer } from '../api/sessions';
import { formatServerUrl, parseServerUrl } from '../rules/serverUrl';
import { useAccount, usePreference } from '../session/accountContext';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { BackButton } from './BackButton';
import { SignInLayout } from './SignInLayout';

export function ServerForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { preferences, transport, allowsHttp } = useAccount();
  const serverUrl = usePreference('serverUrl');
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { address: formatServerUrl(serverUrl) },
  });

  const submitForm = handleSubmit(async ({ address }) => {
    const result = parseServerUrl(address, allowsHttp);
    if ('error' in result) {
      setError('address', { message: t(`account.server.${result.error}`) });
    } else if (await isBatonServer(createApiClient({ transport, serverUrl: result.url }))) {
      await preferences.updateValues({ serverUrl: result.url });
      onClose();
    } else {
      setError('address', { message: t('account.server.notBaton') });
    }
  });

  return (
    <SignInLayout title={t('account.server.title')} subtitle={t('account.server.subtitle')}>
      <FormTextField
        control={control}
        name="address"
        label={t('account.server.label')}
        placeholder={t('account.server.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('account.server.submit')}
        isBusy={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      {serverUrl ? <BackButton label={t('common.cancel')} onPress={onClose} /> : null}
    </SignInLayout>
  );
}
