import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../ui/theme';

/** A band across the thread, behind the message that a search result opened. */
export function MatchHighlight({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('search.matchedMessage')} style={styles.band} />
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md, paddingVertical: 3 },
  band: { backgroundColor: colors.accent, inset: 0, opacity: 0.25, position: 'absolute' },
}));
