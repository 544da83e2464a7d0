import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { createStyles } from '../ui/theme';

export function JumpToLatestButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconButton
        icon="chevron-double-down"
        label={t('thread.timeline.showLatest')}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.pill,
    bottom: spacing.md,
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 12, color: colors.shadow }],
    position: 'absolute',
    right: spacing.md,
  },
}));
