import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { createStyles } from '../ui/theme';

export function JumpToLatestButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Button
      variant="secondary"
      icon="arrow-down"
      label={t('thread.timeline.showLatest')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createStyles(colors => ({
  button: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    bottom: spacing.md,
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 12, color: colors.shadow }],
    paddingHorizontal: spacing.lg,
    position: 'absolute',
  },
}));
