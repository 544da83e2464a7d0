import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrganizationList } from '../account/OrganizationList';
import { useSignOut } from '../account/useSignOut';
import { useAccountState } from '../session/accountContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';

export function OrganizationPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasLostMembership = useAccountState(state => state.lostAccess === 'membership');
  return (
    <Screen>
      <ScrollContent style={styles.content}>
        <Text role="heading" variant="title">
          {t('account.organizations.title')}
        </Text>
        <Text color="textMuted">{t('account.organizations.subtitle')}</Text>
        <View style={styles.list}>
          {hasLostMembership && <Notice text={t('account.organizations.accessEnded')} />}
          <OrganizationList />
        </View>
        <Button variant="subtle" label={t('account.signOut')} onPress={signOut.run} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
  list: { flexGrow: 1, gap: spacing.md, marginTop: spacing.md },
});
