import type { Membership } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount, useAccountState } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { useUnsentConfirmation } from '../session/useUnsentConfirmation';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function OrganizationList({ onSelectActive }: { onSelectActive?: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const memberships = useAccountState(state => state.memberships);
  const activeId = useAccountState(state => state.session?.membership.id);
  const confirmDiscard = useUnsentConfirmation('switch');
  const switchOrganization = useAction((membership: Membership) =>
    account.switchOrganization(membership, confirmDiscard)
  );

  return (
    <View style={styles.list}>
      {memberships.map(membership => (
        <Card key={membership.id}>
          <ListRow
            avatar={<Avatar name={membership.org_name} />}
            title={membership.org_name}
            subtitle={t(`common.roles.${membership.role}`)}
            trailing={<Icon name="chevron-right" color="textSubtle" />}
            isSelected={activeId ? membership.id === activeId : undefined}
            isDisabled={switchOrganization.isBusy}
            onPress={
              membership.id === activeId ? onSelectActive : () => switchOrganization.run(membership)
            }
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
