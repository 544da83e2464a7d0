import { useTranslation } from 'react-i18next';

import { useDevice } from '../native/device';
import { showToast } from '../ui/toast';

interface ContactLinks {
  /** `address` is the text that stands for `url` on the screen. */
  openUrl: (url: string, address?: string) => void;
  openMap: (latitude: number, longitude: number) => void;
  callPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
}

/** Opens an address in another app. On a device that has none, it copies the address instead. */
export function useContactLinks(): ContactLinks {
  const { t } = useTranslation();
  const { clipboard, launcher } = useDevice();

  async function copyUnlessOpened(attempt: Promise<boolean>, address: string): Promise<void> {
    if (!(await attempt)) {
      clipboard.copyText(address);
      showToast(t('customers.noApp', { address }));
    }
  }

  function openUrl(url: string, address = url): void {
    void copyUnlessOpened(launcher.openUrl(url), address);
  }

  return {
    openUrl,
    openMap: (latitude, longitude) =>
      void copyUnlessOpened(launcher.openMap(latitude, longitude), `${latitude}, ${longitude}`),
    // A contact card's phone is free text, where "*" and "#" would dial a carrier command.
    callPhone: phone => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`, phone),
    // A valid address can contain "?" and "&", which would add headers to the e-mail.
    composeEmail: email =>
      openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email),
  };
}
