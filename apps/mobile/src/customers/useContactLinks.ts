import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useDevice } from '../native/device';
import { showToast } from '../ui/toast';

interface ContactLinks {
  callPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
}

/** Opens the phone or mail app. On a device that has none, it copies the address instead. */
export function useContactLinks(): ContactLinks {
  const { t } = useTranslation();
  const { clipboard } = useDevice();

  function openUrl(url: string, address: string): void {
    Linking.openURL(url).catch(() => {
      clipboard.copyText(address);
      showToast(t('customers.noApp', { address }));
    });
  }

  return {
    callPhone: phone => openUrl(`tel:${phone}`, phone),
    // A valid address can contain "?" and "&", which would add headers to the e-mail.
    composeEmail: email =>
      openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email),
  };
}
