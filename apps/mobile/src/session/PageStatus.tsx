import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { useColors } from '../ui/theme';
import type { PagedList } from './usePagedList';

interface PageStatusProps {
  list: PagedList<unknown>;
  isLoading?: boolean;
}

/** The end of a list whose next page is loading or has failed. */
export function PageStatus({ list, isLoading = list.isLoadingMore }: PageStatusProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textSubtle}
        style={styles.spinner}
      />
    );
  }
  return (
    list.hasMore &&
    list.error && <Button variant="link" label={t('common.retry')} onPress={list.retry} />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
