import { spacing } from '@baton/design';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InboxStackParams } from '../routes/routes';
import { SearchButton } from '../ui/SearchField';

export function InboxSearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<InboxStackParams>>();
  return (
    <SearchButton
      label={t('search.label')}
      onPress={() => navigation.navigate('Search')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.xs, marginHorizontal: spacing.lg },
});
