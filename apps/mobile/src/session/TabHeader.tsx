import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../routes/useStackNavigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useMembership } from './sessionContext';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = useMembership().org_name;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Touchable
          aria-label={t('account.organizations.switchLabel', { name })}
          onPress={() => navigation.navigate('SwitchOrganization')}
          style={styles.organization}
        >
          <Text variant="detailStrong" color="textSubtle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-down" size={16} color="textSubtle" />
        </Touchable>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  titles: { alignItems: 'flex-start', flex: 1, minWidth: '40%' },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  // The padding extends the touch target over the title.
  organization: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -18,
    maxWidth: '100%',
    paddingBottom: 18,
    paddingTop: spacing.sm,
    zIndex: 1,
  },
  name: { flexShrink: 1 },
});
