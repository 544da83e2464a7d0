import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrganizationList } from '../account/OrganizationList';
import type { ScreenProps } from '../routes/routes';
import { useAccount } from '../session/accountContext';
import { OfflineBanner } from '../session/OfflineBanner';
import { useLoader } from '../session/useLoader';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { StackHeader } from '../ui/StackHeader';

export function SwitchOrganizationScreen({
  navigation,
}: ScreenProps<'SwitchOrganization'>): ReactNode {
  const { t } = useTranslation();
  useLoader(useAccount().refreshMemberships, true);
  return (
    <Screen>
      <StackHeader title={t('account.organizations.switchTitle')} />
      <OfflineBanner />
      <ScrollContent>
        <OrganizationList onSelectActive={() => navigation.goBack()} />
      </ScrollContent>
    </Screen>
  );
}
