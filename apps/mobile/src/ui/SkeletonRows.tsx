import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from './theme';

const ROW_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4];

export function SkeletonRows(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {ROW_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.shape, styles.avatar]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.detail]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  list: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
  shape: { backgroundColor: colors.border, borderRadius: radius.pill },
  avatar: { height: 48, width: 48 },
  title: { height: 14, width: '45%' },
  detail: { height: 12, width: '85%' },
}));
