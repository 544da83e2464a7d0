import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../ui/theme';

export function DraftFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.ai,
    borderRadius: radius.card,
    borderWidth: 1,
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.md,
  },
}));
