import { spacing } from '@baton/design';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../routes/useStackNavigation';
import { SearchResults } from '../search/SearchResults';
import { useSearch } from '../search/useSearch';
import { OfflineBanner } from '../session/OfflineBanner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [text, setText] = useState('');
  const search = useSearch(text);

  return (
    <Screen>
      <View style={styles.header}>
        <SearchField
          autoFocus
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          isBusy={search.isLoading}
          style={styles.field}
        />
        <Button variant="link" label={t('common.cancel')} onPress={() => navigation.goBack()} />
      </View>
      <OfflineBanner
        detail={search.resultSet?.isFromCache === false ? undefined : t('search.offline')}
      />
      <SearchResults search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  field: { flex: 1 },
});
