import type { KnowledgeEntry } from '@baton/contracts';
import { spacing } from '@baton/design';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { correctDraftSource, fetchKnowledgeEntries } from '../api/knowledge';
import { useScreenList } from '../review/useScreenQuery';
import type { ScreenProps } from '../routes/routes';
import { buildSearchPattern, matchesPattern } from '../rules/textMatching';
import { OfflineBanner } from '../session/OfflineBanner';
import { PagedListView } from '../session/PagedListView';
import { useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { AvatarRow } from '../ui/AvatarRow';
import { EmptyState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';

/** Records which knowledge entry answers the question of an edited draft. */
export function EntryPickerScreen({ route, navigation }: ScreenProps<'EntryPicker'>): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [query, setQuery] = useState('');
  const entries = useScreenList(fetchKnowledgeEntries);

  const selectEntry = useAction(async ({ id, title }: KnowledgeEntry) => {
    await correctDraftSource(api, route.params.draftId, id);
    store.setState({ lastEdit: null });
    showToast(t('review.entries.learned', { title }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <StackHeader title={t('review.entries.title')} />
      <OfflineBanner detail={t('forms.offline')} />
      <View style={styles.header}>
        <SearchField
          label={t('review.entries.search')}
          value={query}
          isBusy={selectEntry.isBusy}
          onChangeText={setQuery}
        />
        <Text variant="detail" color="textSubtle">
          {t('review.entries.hint')}
        </Text>
      </View>
      <PagedListView
        list={{ ...entries, rows: filterEntries(entries.rows, query) }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => (
          <AvatarRow
            avatar={<IconCircle icon="book-open-outline" tone="ai" size={40} />}
            onPress={() => selectEntry.run(item)}
          >
            <Text variant="rowTitle">{item.title}</Text>
            <Text variant="detail" color="textSubtle" numberOfLines={2}>
              {item.answer}
            </Text>
          </AvatarRow>
        )}
        emptyState={
          <EmptyState
            icon="book-open-outline"
            title={t('review.entries.emptyTitle')}
            message={t('review.entries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function filterEntries(entries: KnowledgeEntry[], query: string): KnowledgeEntry[] {
  if (query.trim() === '') {
    return entries;
  }
  const pattern = buildSearchPattern(query.trim());
  return entries.filter(({ title, answer }) => matchesPattern(`${title} ${answer}`, pattern));
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
