import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppearanceRow } from '../account/AppearanceRow';
import { LanguageRow } from '../account/LanguageRow';
import { useSignOut } from '../account/useSignOut';
import { LockRow } from '../lock/LockRow';
import { NotificationsRow } from '../push/NotificationsRow';
import { AutomationPauseRow } from '../review/AutomationPause';
import { useStackNavigation } from '../routes/useStackNavigation';
import { hasPermission } from '../rules/permissions';
import { useAccountState } from '../session/accountContext';
import { useCurrentMember, useMembership } from '../session/sessionContext';
import { TabHeader } from '../session/TabHeader';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const member = useCurrentMember();
  const membership = useMembership();
  const email = useAccountState(state => state.credentials?.email);
  const signOut = useSignOut();

  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <ScrollContent style={styles.content}>
        <Card>
          <ListRow
            avatar={<Avatar name={member.display_name} tone="accent" />}
            title={member.display_name}
            subtitle={email}
          />
        </Card>

        <SectionLabel label={t('settings.organization')} />
        <Card>
          <ListRow
            icon="domain"
            title={membership.org_name}
            subtitle={t(`common.roles.${member.role}`)}
            onPress={() => navigation.navigate('SwitchOrganization')}
            trailing={
              <Text variant="bodyStrong" color="accent">
                {t('settings.switch')}
              </Text>
            }
          />
          {hasPermission(member, 'pause_automation') && <AutomationPauseRow />}
        </Card>

        <SectionLabel label={t('settings.device')} />
        <Card>
          <LockRow />
          <NotificationsRow />
          <AppearanceRow />
          <LanguageRow />
        </Card>

        <Button
          variant="danger"
          icon="logout"
          label={t('account.signOut')}
          isBusy={signOut.isBusy}
          onPress={signOut.run}
          style={styles.signOut}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  signOut: { marginTop: spacing.md },
});
